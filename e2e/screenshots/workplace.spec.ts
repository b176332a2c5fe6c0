import { demoTest } from './support/demo-test.ts';

demoTest('workplace and commutes', async ({ app, demo, captureScreen }) => {
  async function captureCommute(screenName, title, expectedText) {
    await app.page.mouse.move(200, 400);
    await app.page.mouse.wheel(0, -100_000);
    while (!(await app.getText(title).isVisible())) await app.page.mouse.wheel(0, 400);
    await app.getText(title).click();
    const scrollTarget = app.getText('To Upper Hill');
    await captureScreen(screenName, expectedText, { scrollTarget });
    await app.tapButton('Go back');
  }

  await app.launchApp(demo.seeker);
  await app.tapButton(/Search area or town/);
  await app.fillField('Area, size or budget', 'Upper Hill, KES 18,000');
  await captureScreen('workplace-offer', 'I work in Upper Hill');
  await app.tapButton(/^I work in Upper Hill/);
  await captureScreen('workplace-results', /from work/);
  await captureCommute('commute-walk', 'Bedsitter near Kenyatta Market', 'Close enough to walk');
  await captureCommute('commute-two-rides', 'Bedsitter near Fig Tree market', /^Change at/);
  await captureCommute('commute-no-route', 'Bedsitter on Mirema Drive', /don't know a matatu route/);

  await app.tapCheckbox('One matatu');
  await captureScreen('workplace-one-matatu', /^Matatu 2/, { scrollTarget: app.getText(/^Matatu 32A/) });
  await captureCommute('commute-one-ride', 'Studio off Ngong Road', /^Routes from/);
});

demoTest('setting the workplace', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await app.tapButton(/Search area or town/);
  await app.tapButton(/^Search from where I work/);
  await captureScreen('workplace-not-set', 'Set a pin on the map');
  await app.fillField('Area, stage or landmark', 'Kenyatta');
  await captureScreen('workplace-suggestions', 'Kenyatta National Hospital');
  await app.tapButton('Set a pin on the map');
  await app.getMap().locator('#map').click();
  await captureScreen('workplace-pin', /^Near (?!me)/);
});
