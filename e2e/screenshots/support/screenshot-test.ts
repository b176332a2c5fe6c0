import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { isLoopbackUrl } from '../../../apps/server/src/config/loopback.ts';
import { createPendingListing, createPhoto } from '../../../apps/server/test/support/factories.ts';
import { test as appTest } from '../../support/app-test.ts';
import { getDemoPhotoPath } from '../../support/demo-photos.ts';
import { createScreenCapturer } from './capture-screen.ts';

export const test = appTest.extend({
  /**
   * Waits for `expected`, a text or a locator, then saves the screen. Public tile servers forbid automated use, so only
   * a loopback one is used.
   */
  async captureScreen({ app, server }, provideFixture) {
    const tileUrl = process.env.MAP_TILE_URL;
    if (tileUrl && isLoopbackUrl(tileUrl)) server.dependencies.config.mapTileUrl = tileUrl;
    app.allowConsoleError(/^Failed to load resource/);

    const saveScreen = await createScreenCapturer(app.page);
    await provideFixture(async (screenName, expected, { scrollTarget } = {}) => {
      await (expected.waitFor ? expected : app.getText(expected)).waitFor();
      await saveScreen(screenName, scrollTarget);
    });
  },
});

export async function scrollToText(app, text) {
  await app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** An 80-character title, the highest rent, three long contact names, one portrait photo and no optional facts. */
export async function createExtremeListing(server, owner) {
  const portraitBytes = await sharp(await readFile(getDemoPhotoPath('house-1')))
    .resize(600, 1000)
    .flop()
    .toBuffer();
  return createPendingListing(server, {
    owner,
    title: 'Magnificent six-bedroom ambassadorial residence with guest wing and heated pools',
    type: 'house',
    bedrooms: 6,
    rentKes: 1_000_000,
    amenities: [],
    description: '',
    arrivalNote: '',
    photoIds: [(await createPhoto(server, owner, portraitBytes)).id],
    contacts: [
      { name: 'Bartholomew Ochieng Odhiambo-Wanyama', role: 'landlord', phone: '0700000201' },
      { name: 'Wilhelmina Nyambura Kariuki-Muthengi', role: 'caretaker', phone: '0700000202' },
      { name: 'Abdirahman Mohamed Property Management Limited', role: 'agent', phone: '0700000203' },
    ],
  });
}
