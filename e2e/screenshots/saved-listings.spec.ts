import { typeSearch } from '../tests/support/browse.ts';
import { disconnectNetwork } from '../tests/support/device.ts';
import { demoTest } from './support/demo-test.ts';
import { scrollToText } from './support/screenshot-test.ts';

async function compareListings(app, titles) {
  await app.tapButton('Compare homes');
  for (const title of titles) await app.tapCheckbox(new RegExp(title));
  await app.tapButton(`Compare ${titles.length} homes`);
}

async function returnToList(app) {
  await app.tapButton('Go back');
  await app.tapButton('Cancel');
}

demoTest('saved homes and their notes', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await app.tapButton('Saved homes');
  await captureScreen('saved', 'Compare homes');
  await app.tapButton(/^Edit your note on Bedsitter near Congo stage/);
  await captureScreen('saved-note', 'Only you can see it.');
  await app.tapButton('Save');
  await app.page.getByRole('button', { name: 'Remove from saved homes' }).first().click();
  await captureScreen('saved-remove', 'Remove this home?');
  await app.tapButton('Cancel');

  await app.tapButton('Compare homes');
  await app.tapCheckbox(/Congo stage/);
  await captureScreen('saved-choose', 'Choose homes');
  await app.tapButton('Cancel');

  await scrollToText(app, 'Reserved');
  await captureScreen('saved-reserved-and-gone', 'No longer listed');

  await disconnectNetwork(app);
  await app.tapButton(/^Add a note on Studio off Ngong Road/);
  await app.fillField('Studio off Ngong Road', 'Ask whether the gate closes at night');
  await app.tapButton('Save');
  await captureScreen('saved-offline-note', /^Kept on this phone/, { scrollTarget: app.getButton(/^KES\s17,500/) });
});

demoTest('comparing homes', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await typeSearch(app, 'Upper Hill, KES 18,000');
  await app.tapButton(/^I work in Upper Hill/);
  await app.tapButton('Saved homes');
  await compareListings(app, ['Precious Blood', 'Ngong Road']);
  await captureScreen('compare-two', 'Every month, KES');
  await returnToList(app);
  await compareListings(app, ['Precious Blood', 'Ngong Road', 'Congo stage']);
  await captureScreen('compare-three', 'Every month, KES');
  await returnToList(app);

  await compareListings(app, ['Yaya Centre', 'Othaya Road', 'Mandera Road', 'Kikuyu town']);
  await disconnectNetwork(app);
  await captureScreen('compare-four-offline', 'Under review');
  await captureScreen('compare-four-scrolled', 'Under review', {
    scrollTarget: app.getButton(/note on Family two-bedroom/),
  });
});
