import { describe, expect } from 'vitest';
import appConfig from '../../../mobile/app.config.ts';
import { readConfig } from '../../src/config/read-config.ts';
import { createEnvironment } from '../production/production-environment.ts';
import { callApi } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

const FINGERPRINTS = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));

function applySettings(server, settings) {
  server.dependencies.config.publishedApp = readConfig(createEnvironment(settings)).publishedApp;
}

describe('association files', () => {
  it("names the Android app's package and certificates", async ({ server }) => {
    applySettings(server, { ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase() });

    expect(await callApi(server, null, 'GET', '/.well-known/assetlinks.json')).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appConfig.android.package,
          sha256_cert_fingerprints: FINGERPRINTS,
        },
      },
    ]);
  });

  it('gives the iOS app listings and comparisons only', async ({ server }) => {
    applySettings(server, { APPLE_TEAM_ID: 'ABCDE12345' });

    const { applinks } = await callApi(server, null, 'GET', '/.well-known/apple-app-site-association');

    expect(applinks.details).toEqual([
      {
        appIDs: [`ABCDE12345.${appConfig.ios.bundleIdentifier}`],
        components: [{ '/': expect.stringMatching(/^\/homes\//) }, { '/': expect.stringMatching(/^\/compare\//) }],
      },
    ]);
  });

  it.for([
    ['assetlinks.json', []],
    ['apple-app-site-association', { applinks: { details: [] } }],
  ])('associates no app in %s without its setting', async ([name, expectedBody], { server }) => {
    expect(await callApi(server, null, 'GET', `/.well-known/${name}`)).toEqual(expectedBody);
  });

  it.for([
    ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
    ['APPLE_TEAM_ID', 'my team'],
    ['PLAY_STORE_URL', 'market://details'],
    ['APP_STORE_URL', 'apps.apple.com'],
  ])('refuses %s=%s', ([name, value]) => {
    expect(() => readConfig(createEnvironment({ [name]: value }))).toThrow(`${name} must be`);
  });
});

it("serves a page's font for caching", async ({ server }) => {
  const [, fontPath] = /url\((.*?)\)/.exec(String(await callApi(server, null, 'GET', '/legal/terms')));

  const { headers, body } = await server.sendRequest(null, 'GET', fontPath);

  expect(headers).toMatchObject({
    'content-type': 'font/woff2',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(String(body.subarray(0, 4))).toBe('wOF2');
});
