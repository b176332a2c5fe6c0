import { changeLanguage } from 'i18next';
import { createApiClient } from '../../src/api/api-client';
import { ignoreError } from '../../src/api/ignore-error';
import { FakeXhr, handleRequest } from './fake-xhr';

const SERVER_TIME_MS = 1_799_474_400_000;
const SERVER_HEADERS: Record<string, string> = { 'x-server-time': String(SERVER_TIME_MS) };

Object.assign(globalThis, { XMLHttpRequest: FakeXhr });

function setResponse(status: number, text = '', headers = SERVER_HEADERS) {
  handleRequest.mockImplementation((xhr: FakeXhr) => xhr.respond(status, text, headers));
}

function createObservedClient(token?: string) {
  const apiClient = createApiClient('https://api.example.com');
  const listener = jest.fn();
  apiClient.subscribeToEvents(listener);
  apiClient.setToken(token);
  return { apiClient, listener };
}

function getLastRequest() {
  return handleRequest.mock.lastCall[0];
}

beforeEach(() => setResponse(204));
afterEach(() => changeLanguage('en'));

describe('a request', () => {
  it('carries the token', async () => {
    await createObservedClient('secret').apiClient.getAccount();

    expect(getLastRequest().requestHeaders.authorization).toBe('Bearer secret');
  });

  it('carries the token to revoke in place of the current one', async () => {
    await createObservedClient('secret').apiClient.signOut('earlier-secret');

    expect(getLastRequest().requestHeaders.authorization).toBe('Bearer earlier-secret');
  });

  it('has no content type when it has no body', async () => {
    await createObservedClient().apiClient.requestDeletion();

    expect(getLastRequest().requestHeaders).not.toHaveProperty('content-type');
  });

  it("carries the app's language", async () => {
    await changeLanguage('sw');

    await createObservedClient().apiClient.getAccount();

    expect(getLastRequest().requestHeaders['accept-language']).toBe('sw');
  });

  it('carries its data as JSON', async () => {
    await createObservedClient().apiClient.sendCode('+254712345678');

    expect(getLastRequest().requestBody).toBe('{"phone":"+254712345678"}');
    expect(getLastRequest().requestHeaders['content-type']).toBe('application/json');
  });

  it('encodes its query parameters and omits only undefined ones', async () => {
    await createObservedClient().apiClient.searchListings({ area: 'A & B', beds: 0, max: undefined });

    expect(getLastRequest().url).toBe('https://api.example.com/listings?area=A%20%26%20B&beds=0');
  });

  it("rounds the user's position to 3 decimals", async () => {
    await createObservedClient().apiClient.searchListings({ near: { lat: -1.286389, lng: 36.817223 } });

    expect(getLastRequest().url).toBe('https://api.example.com/listings?near=-1.286%2C36.817');
  });

  it('carries a photo as raw JPEG bytes', async () => {
    const jpegBytes = new ArrayBuffer(8);

    await createObservedClient().apiClient.uploadPhoto(jpegBytes, jest.fn());

    expect(getLastRequest().requestBody).toBe(jpegBytes);
    expect(getLastRequest().requestHeaders['content-type']).toBe('image/jpeg');
  });

  it('reports the progress of an upload as a fraction', () => {
    const handleProgress = jest.fn();
    handleRequest.mockImplementation((xhr: FakeXhr) => xhr.upload.onprogress?.({ loaded: 2, total: 8 }));

    createObservedClient().apiClient.uploadPhoto(new ArrayBuffer(8), handleProgress);

    expect(handleProgress).toHaveBeenCalledWith(0.25);
  });
});

describe('a response', () => {
  it("emits the server's time", async () => {
    const { apiClient, listener } = createObservedClient();

    await apiClient.getAccount();

    expect(listener.mock.calls).toEqual([[{ type: 'response', serverTimeMs: SERVER_TIME_MS, isWrite: false }]]);
  });

  it("rejects with an error body's code and details", async () => {
    setResponse(429, '{"code":"sign_in_locked","message":"Locked","retryAfterSeconds":600}');

    const request = createObservedClient().apiClient.sendCode('+254712345678');

    await expect(request).rejects.toMatchObject({ code: 'sign_in_locked', details: { retryAfterSeconds: 600 } });
  });
});

it.each([
  { cause: 'a network error', arrangeFailure: () => handleRequest.mockImplementation((xhr) => xhr.onerror()) },
  { cause: "a proxy's 502", arrangeFailure: () => setResponse(502, 'Bad Gateway', {}) },
  { cause: "a captive portal's 200", arrangeFailure: () => setResponse(200, '<h1>Buy a bundle</h1>', {}) },
  { cause: "a captive portal's 401", arrangeFailure: () => setResponse(401, '<h1>Log in</h1>', {}) },
])('treats $cause as an unreachable server', async ({ arrangeFailure }) => {
  const { apiClient, listener } = createObservedClient('secret');
  arrangeFailure();

  await expect(apiClient.getAccount()).rejects.toMatchObject({ code: 'offline' });

  expect(listener.mock.calls).toEqual([[{ type: 'unreachable' }]]);
});

it.each([
  { kind: 'a request', timeoutMs: 10_000, sendRequest: (apiClient) => apiClient.getAccount() },
  {
    kind: 'an upload',
    timeoutMs: 120_000,
    sendRequest: (apiClient) => apiClient.uploadPhoto(new ArrayBuffer(8), jest.fn()),
  },
])('times $kind out after $timeoutMs ms without going offline', async ({ timeoutMs, sendRequest }) => {
  const { apiClient, listener } = createObservedClient();
  const handleError = jest.fn();
  handleRequest.mockReset();
  sendRequest(apiClient).catch(handleError);
  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(handleError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  expect(listener).not.toHaveBeenCalled();
});

describe('a 401', () => {
  beforeEach(() => setResponse(401, '{"code":"unauthenticated","message":"Session is revoked"}'));

  it('emits session_rejected', async () => {
    const { apiClient, listener } = createObservedClient('secret');

    await apiClient.getAccount().catch(ignoreError);

    expect(listener).toHaveBeenCalledWith({ type: 'session_rejected' });
  });

  it('does not reject a session that started after the request', async () => {
    const { apiClient, listener } = createObservedClient('previous-token');
    const request = apiClient.getAccount().catch(ignoreError);

    apiClient.setToken('new-token');
    await request;

    expect(listener).not.toHaveBeenCalledWith({ type: 'session_rejected' });
  });
});
