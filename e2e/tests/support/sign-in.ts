const NEW_USER_PHONE = '+254712000111';

/** Enters a number and the code from its text message, then skips the name. */
export async function signInNewUser(app, server) {
  await app.fillField('Phone number', NEW_USER_PHONE);
  await app.tapButton('Send code');
  await app.getText('Enter your code').waitFor();
  await app.fillField('6-digit code', server.inbox.getSignInCode(NEW_USER_PHONE));
  await app.tapButton('Skip for now');
}
