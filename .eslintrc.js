const {existsSync, readdirSync} = require('node:fs');
const {join} = require('node:path');

/** A layer may import only the layers that follow it. */
const LAYERS = ['app', 'screens', 'features', 'entities', 'shared'];
const SLICED_LAYERS = ['screens', 'features', 'entities'];

const NATIVE_ONLY_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-config',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-share',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: [...LAYERS.slice(0, index), 'native'].map(name => `src/${name}`),
  message: `Imports follow ${LAYERS.join(' > ')}; entry points import native.`,
}));

const slices = SLICED_LAYERS.map(layer => `src/${layer}`)
  .filter(layer => existsSync(join(__dirname, layer)))
  .flatMap(layer =>
    readdirSync(join(__dirname, layer), {withFileTypes: true})
      .filter(entry => entry.isDirectory())
      .map(entry => `${layer}/${entry.name}`),
  );

const sliceZones = slices.map(slice => ({
  target: ['src/app', ...slices.filter(other => other !== slice)],
  from: slice,
  except: ['index.ts'],
  message: 'Import a slice through its index.ts.',
}));

const developmentZone = {
  target: 'src',
  from: ['dev', 'test', 'e2e'],
  message: 'Release code cannot import development or test code.',
};

const restrictPaths = zones => ['error', {basePath: __dirname, zones}];

const colorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Take colours from the theme.',
};

const webPlatformCheck = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'src/ targets the phone. Hand a stand-in in from dev/preview.',
};

const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/', 'server/', '*.generated.ts'],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
        // TypeScript reports undefined names, and knows the type-only ones.
        'no-undef': 'off',
        'no-void': ['error', {allowAsStatement: true}],
      },
    },
    {
      files: ['src/**'],
      rules: {
        'import/no-restricted-paths': restrictPaths([
          ...layerZones,
          ...sliceZones,
          developmentZone,
        ]),
        'no-console': 'error',
        'no-restricted-imports': ['error', ...NATIVE_ONLY_MODULES],
        'no-restricted-syntax': ['error', colorLiteral, webPlatformCheck],
        'no-restricted-globals': [
          'error',
          {name: 'crypto', message: HERMES_MESSAGE},
          'document',
          'localStorage',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          {property: 'toSorted', message: HERMES_MESSAGE},
          ...['RelativeTimeFormat', 'ListFormat', 'Locale', 'DisplayNames'].map(
            property => ({object: 'Intl', property, message: HERMES_MESSAGE}),
          ),
        ],
      },
    },
    {
      files: ['src/native/**'],
      rules: {'no-restricted-imports': 'off'},
    },
    {
      files: ['src/shared/ui/theme/**'],
      rules: {'no-restricted-syntax': ['error', webPlatformCheck]},
    },
    {
      files: ['src/**/*.test.{ts,tsx}'],
      rules: {
        'import/no-restricted-paths': restrictPaths([
          ...layerZones,
          ...sliceZones,
        ]),
      },
    },
    {files: ['test/**'], env: {jest: true}},
    {files: ['dev/preview/**', 'e2e/**'], env: {browser: true}},
    {files: ['*.js', '*.mts', 'scripts/**', 'e2e/**'], env: {node: true}},
  ],
};
