const LISTING_ID = '3f2b8c1e-7a4d-4e9b-8c55-0d1e2f3a4b5c';

function loadConfig(apiUrl: string) {
  const environment = jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_API_URL: apiUrl });
  let config;
  jest.isolateModules(() => {
    config = jest.requireActual('../app.config').default;
  });
  environment.restore();
  return config;
}

it("associates the server's host on both platforms", () => {
  const { android, ios } = loadConfig('https://rentals.example.com/');

  expect(ios.associatedDomains).toEqual(['applinks:rentals.example.com']);
  expect(android.intentFilters).toMatchObject([
    { autoVerify: true, data: [{ host: 'rentals.example.com' }, { host: 'rentals.example.com' }] },
  ]);
});

it('associates no host in development', () => {
  const { android, ios } = loadConfig('http://192.168.1.2:3000');

  expect([android.intentFilters, ios.associatedDomains]).toEqual([undefined, undefined]);
});

it.each([
  [`/homes/${LISTING_ID}`, true],
  [`/homes/${LISTING_ID}).`, true],
  [`/compare/${LISTING_ID},${LISTING_ID}`, true],
  [`/homes/${LISTING_ID.slice(0, -1)}`, false],
  [`/r/${LISTING_ID}`, false],
  ['/legal/terms', false],
])('opens %s in the Android app: %s', (path, expectedResult) => {
  const [{ data }] = loadConfig('https://rentals.example.com').android.intentFilters;

  expect(data.some(({ pathPattern }) => new RegExp(`^${pathPattern}$`).test(path))).toBe(expectedResult);
});
