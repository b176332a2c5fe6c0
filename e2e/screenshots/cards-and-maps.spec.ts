import { getListingCards } from '../tests/support/browse.ts';
import { simulateOutdatedWebView } from '../tests/support/outdated-web-view.ts';
import { demoTest } from './support/demo-test.ts';

function swipeCardPhotos(app, cardIndex) {
  const pager = app.page.getByTestId('card-photos').nth(cardIndex);
  return pager.evaluate((element) => element.scrollBy(element.clientWidth, 0));
}

demoTest("swiping a card's photos", async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await getListingCards(app).first().waitFor();
  await swipeCardPhotos(app, 0);
  await captureScreen('browse-swiped', /verified homes/);

  app.allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  await app.page.context().setOffline(true);
  await swipeCardPhotos(app, 1);
  await captureScreen('browse-swiped-offline', /Connect to see more photos/);
});

demoTest('maps in an outdated WebView', async ({ app, demo, captureScreen }) => {
  await simulateOutdatedWebView(app);
  await app.launchApp(demo.seeker);
  await getListingCards(app).first().click();
  await captureScreen('detail-outdated-web-view', 'Open Play Store', { scrollTarget: app.getText('The area') });
  await app.tapButton('Go back');
  await app.tapButton('Map');
  await captureScreen('map-outdated-web-view', 'Open Play Store');
});
