export const PHONE = '+254712345678';

export function sendCode(server, phone = PHONE) {
  return server.sendRequest(null, 'POST', '/auth/send-code', { phone });
}

export function verifyCode(server, code, phone = PHONE) {
  return server.sendRequest(null, 'POST', '/auth/verify', { phone, code });
}

export function verifyReceivedCode(server, phone = PHONE) {
  return verifyCode(server, server.inbox.getSignInCode(phone), phone);
}

export function getWrongCode(server) {
  return server.inbox.getSignInCode(PHONE) === '000000' ? '000001' : '000000';
}

/** Sends `attemptCount` wrong codes concurrently, and returns their error codes in alphabetical order. */
export async function verifyWrongCodes(server, attemptCount) {
  const wrongCode = getWrongCode(server);
  const responses = await Promise.all(Array.from({ length: attemptCount }, () => verifyCode(server, wrongCode)));
  return responses.map((response) => response.body.code).toSorted();
}

/** Returns the user's fields with a session `token`. */
export async function signIn(server, phone = PHONE) {
  await sendCode(server, phone);
  const { body } = await verifyReceivedCode(server, phone);
  return { ...body.user, token: body.token };
}
