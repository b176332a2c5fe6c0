jest.mock('expo/metro-config', () => ({ getDefaultConfig: () => ({ transformer: {} }) }));

function loadMetroConfig(env: object) {
  const replacedEnv = jest.replaceProperty(process, 'env', env);
  try {
    jest.isolateModules(() => jest.requireActual('../metro.config'));
  } finally {
    replacedEnv.restore();
  }
}

it('fails a release build without an API URL', () => {
  expect(() => loadMetroConfig({ NODE_ENV: 'production' })).toThrow('EXPO_PUBLIC_API_URL is not set');
});

it('allows a release build with an HTTPS API URL', () => {
  const env = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' };

  expect(() => loadMetroConfig(env)).not.toThrow();
});

it('allows a development build without an API URL', () => {
  expect(() => loadMetroConfig({ NODE_ENV: 'development' })).not.toThrow();
});
