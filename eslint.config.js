import { readdirSync } from 'node:fs';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { configs as typescriptConfigs } from 'typescript-eslint';

const APP_SOURCE = './apps/mobile/src';
const featureNames = readdirSync(new URL(`${APP_SOURCE}/features`, import.meta.url));
const toAppPaths = (directoryNames) => directoryNames.map((name) => `${APP_SOURCE}/${name}`);

const SERVER_MODULE_DIRECTORY = './apps/server/src/modules';
/** Lowest first. A module imports only from earlier layers. */
const SERVER_LAYERS = [
  ['users', 'settings', 'rate-limits', 'link-tokens', 'health', 'commutes'],
  ['photos', 'notifications'],
  ['listings', 'auth'],
  ['listing-reports'],
  ['bookings', 'search'],
  ['listing-management', 'saved-listings'],
  ['moderation', 'search-alerts'],
  ['reviews'],
  ['imports', 'overview', 'privacy', 'ledger', 'pages', 'sms'],
];

function createServerModuleZone(moduleName) {
  const layerIndex = SERVER_LAYERS.findIndex((moduleNames) => moduleNames.includes(moduleName));
  if (layerIndex === -1) throw new Error(`SERVER_LAYERS lacks a server module: moduleName=${moduleName}`);
  const importableNames = [moduleName, ...SERVER_LAYERS.slice(0, layerIndex).flat()];
  return {
    target: `${SERVER_MODULE_DIRECTORY}/${moduleName}`,
    from: SERVER_MODULE_DIRECTORY,
    except: importableNames.map((name) => `./${name}`),
    message: 'A server module imports only from lower layers. To cause something in a higher one, enqueue a job.',
  };
}

const importZones = [
  ...readdirSync(new URL(SERVER_MODULE_DIRECTORY, import.meta.url)).map(createServerModuleZone),
  { target: ['./apps/server/src/database', './apps/server/src/integrations'], from: SERVER_MODULE_DIRECTORY },
  { target: toAppPaths(['features']), from: toAppPaths(['navigation']) },
  { target: toAppPaths(['components']), from: toAppPaths(['navigation', 'features']) },
  { target: toAppPaths(['api', 'ui', 'device']), from: toAppPaths(['navigation', 'features', 'components']) },
  { target: toAppPaths(['ui', 'device']), from: toAppPaths(['api']) },
  ...featureNames.map((featureName) => ({
    target: `${APP_SOURCE}/features/${featureName}`,
    from: `${APP_SOURCE}/features`,
    except: [`./${featureName}`],
  })),
  {
    target: [APP_SOURCE, './apps/mobile/index.tsx', './apps/server/src', './packages/domain/src'],
    from: [
      './dev',
      './e2e',
      './apps/mobile/test',
      './apps/server/dev',
      './apps/server/test',
      './apps/server/benchmarks',
    ],
  },
  { target: './packages', from: './apps' },
  { target: './apps/mobile', from: './apps/server' },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/generated', '**/.expo', '.data', 'apps/mobile/android', 'apps/mobile/ios']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importZones }],
      // TypeScript performs these checks, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'The package root loads every function. Import date-fns/NAME.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptConfigs.strict.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, ignoreUsingDeclarations: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    // Vitest and Playwright read a fixture's dependencies from its first parameter's pattern, which may be empty.
    files: ['**/test/**', 'e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'should-validate-template': true,
          'jsx-attributes': { exclude: ['name', 'initialRouteName', 'style', 'key', 'i18nKey'] },
          callees: { exclude: ['t', '.*\\.(navigate|replace|popTo|push)', 'navigate'] },
          // An identifier, or a text without letters.
          words: { exclude: [/^[a-z][\w.-]*$/, /^\P{L}*$/u] },
        },
      ],
    },
  },
  {
    // Hermes does not implement these APIs. The browser preview does, so only lint can detect their use.
    files: ['apps/mobile/src/**', 'packages/domain/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
        })),
        ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="notation"]', message: 'Hermes on iOS has no compact number notation.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The package root adds 2 MB. Import lucide-react-native/icons/NAME.',
            },
          ],
        },
      ],
    },
  },
]);
