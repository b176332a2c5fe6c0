import { waitUntilStored } from '../tests/support/device.ts';
import { demoTest } from './support/demo-test.ts';

const BUSY_RESPONSE = { status: 503, json: { code: 'server_busy', retryAfterSeconds: 60 } };

demoTest('a busy server', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await waitUntilStored(app, 'listingCount');
  await app.page.route(/\/listings\?/, async (route) =>
    route.fulfill({ response: await route.fetch(), ...BUSY_RESPONSE }),
  );

  await app.page.reload();
  await captureScreen('browse-busy-cached', 'What you see will update in a moment.');
  await app.tapCheckbox('Bedsitter');
  await captureScreen('browse-busy', 'This will load by itself in a moment.');
});
