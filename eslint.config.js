const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

/** The directories of src/ that each directory may import, besides itself. */
const PURE_LAYERS = ['domain', 'data', 'utils'];
const STORE_LAYERS = [...PURE_LAYERS, 'services', 'storage', 'store'];
const ALLOWED_IMPORTS = {
  utils: [],
  domain: PURE_LAYERS,
  data: PURE_LAYERS,
  theme: ['domain'],
  services: PURE_LAYERS,
  storage: [...PURE_LAYERS, 'services'],
  store: STORE_LAYERS,
  components: [...PURE_LAYERS, 'theme'],
  hooks: [...STORE_LAYERS, 'theme', 'components'],
  screens: [...STORE_LAYERS, 'theme', 'components', 'hooks'],
  navigation: [...STORE_LAYERS, 'theme', 'components', 'hooks', 'screens'],
  native: [...PURE_LAYERS, 'services', 'theme', 'components'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map(directory => `./${directory}`),
  })),
  { target: './cli', from: './src', except: PURE_LAYERS.map(directory => `./${directory}`) },
  { target: ['./src', './cli', './App.tsx', './index.js'], from: ['./dev', './test'] },
  { target: './App.tsx', from: './src/native' },
].map(zone => ({ ...zone, except: zone.except && [...new Set(zone.except)] }));

const PLAINTEXT_IMAGE_WRITERS = [
  'capturePhotoToFile',
  'saveToFileAsync',
  'saveToTemporaryFileAsync',
];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

module.exports = [
  {
    ignores: ['.cache', 'android', 'build', 'coverage', 'ios', 'server', '**/*.generated.*'],
  },
  // The project has no Flow code, and the Flow plugin does not support ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    rules: {
      'no-empty': 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'no-restricted-properties': [
        'error',
        ...PLAINTEXT_IMAGE_WRITERS.map(property => ({
          property,
          message: 'This call writes an unencrypted image to disk.',
        })),
        ...['url', 'httpUrl'].map(property => ({
          object: 'z',
          property,
          message: "It relies on the URL constructor to throw, and React Native's does not.",
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowImportNames: ['LucideIcon'],
              message: 'Import lucide-react-native/icons/NAME; the root adds 2,500 modules.',
            },
            {
              name: 'date-fns',
              allowImportNames: ['Locale'],
              message: 'Import date-fns/NAME; Metro does not remove unused exports.',
            },
          ],
        },
      ],
    },
  },
  {
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
];
