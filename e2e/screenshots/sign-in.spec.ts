import { test } from './support/screenshot-test.ts';

const PHONE = '+254712000111';

test('sign-in and a new account', async ({ app, server, captureScreen }) => {
  await app.launchApp();
  await captureScreen('sign-in', 'Send code');
  await app.fillField('Phone number', '0712');
  await app.tapButton('Send code');
  await captureScreen('sign-in-invalid-number', /Enter a Kenyan mobile number/);
  server.inbox.isRejecting = true;
  await app.fillField('Phone number', '712 000 111');
  await app.tapButton('Send code');
  await captureScreen('sign-in-send-failed', "Couldn't send code, try again");

  server.inbox.isRejecting = false;
  await app.tapButton('Send code');
  await app.fillField('6-digit code', '481902');
  await captureScreen('code-wrong', 'Code incorrect');
  server.clock.advanceTime({ minutes: 11 });
  await app.fillField('6-digit code', server.inbox.getSignInCode(PHONE));
  await app.getButton('Send a new code').waitFor({ timeout: 40_000 });
  await captureScreen('code-expired-resend', /That code has expired/);
  await app.tapButton('Send a new code');
  await app.getText('We sent a new code').waitFor();
  await app.fillField('6-digit code', server.inbox.getSignInCode(PHONE));
  await app.getText('We sent a new code').waitFor({ state: 'hidden' });
  await captureScreen('first-name', 'Skip for now');

  await app.tapButton('Skip for now');
  await captureScreen('empty-browse', 'No homes match.');
  await app.tapButton('Saved homes');
  await captureScreen('empty-saved', 'No saved homes yet.');
  await app.tapButton('Go back');
  await app.tapButton('Notifications');
  await captureScreen('empty-notifications', 'Nothing yet.');
  await app.tapButton('Go back');
  await app.openTab('My Bookings');
  await captureScreen('empty-bookings', 'No bookings yet.');
  await app.openTab('My Listings');
  await captureScreen('empty-listings', 'No listings yet.');
  await app.openTab('Account');
  await app.tapButton(/Search alerts/);
  await captureScreen('empty-alerts', 'No alerts yet.');

  // Each capture changes the language, whose request would end the session before the restart.
  await app.page.goto('about:blank');
  await server.database.deleteFrom('sessions').execute();
  await app.page.goBack();
  await captureScreen('sign-in-session-expired', /Your session has ended/);
});

test('lockout', async ({ app, captureScreen }) => {
  await app.launchApp();
  await app.fillField('Phone number', PHONE);
  await app.tapButton('Send code');
  for (const wrongCode of ['000001', '000002', '000003', '000004', '000005']) {
    await app.fillField('6-digit code', wrongCode);
    await app.getText(/Code incorrect|Too many wrong codes/).waitFor();
  }
  await captureScreen('code-locked-out', /Try again in/);
});

test('a code that the user already has', async ({ app, server, captureScreen }) => {
  await server.sendRequest(null, 'POST', '/auth/send-code', { phone: PHONE });
  await app.launchApp();
  await app.fillField('Phone number', '712 000 111');
  await app.tapButton('Send code');
  await captureScreen('sign-in-rate-limited', /Too many codes requested/);
  await app.tapButton('I already have a code');
  await captureScreen('code-already-held', /Use the newest code/);

  await app.page.context().setOffline(true);
  await app.fillField('6-digit code', server.inbox.getSignInCode(PHONE));
  await captureScreen('code-offline', /when you're back online/);
  await app.page.context().setOffline(false);
  await app.getButton('Skip for now').waitFor();
});
