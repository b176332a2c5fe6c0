// The app's request timeout would end the loading state before every variant is captured.
const DISABLE_TIMEOUT_SCRIPT = 'void (XMLHttpRequest.prototype.abort = () => {})';

/** Leaves the requests for `path` unanswered. The returned function fails them, and every later one. */
export async function delayRequests(page, server, path) {
  const headers = { 'x-server-time': String(server.clock.now().getTime()) };
  const failure = Promise.withResolvers();
  await page.addInitScript(DISABLE_TIMEOUT_SCRIPT);
  await page.evaluate(DISABLE_TIMEOUT_SCRIPT);
  await page.route(
    ({ pathname }) => path.test(pathname),
    (route) => failure.promise.then(() => route.fulfill({ status: 500, headers, json: { code: 'internal_error' } })),
  );
  return failure.resolve;
}
