import { demoTest } from './support/demo-test.ts';

demoTest("a verifier's account settings", async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.verifier);
  await app.openTab('Account');
  await captureScreen('account-five-tabs', 'Language');
  await app.tapButton(/^Language/);
  await captureScreen('account-language', 'Kiswahili');
  await app.tapButton('Close');
  await app.tapButton('Sign out');
  await captureScreen('account-sign-out', 'Sign out?');
});
