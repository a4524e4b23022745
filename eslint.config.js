const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Top to bottom. A folder may import only from the rows under its own. */
const LAYERS = [
  ['app'],
  ['components'],
  ['context'],
  ['services'],
  ['db', 'device'],
  ['rules', 'lib'],
  ['utils'],
  ['analysis', 'constants'],
];

const outsideDevice = { group: ['expo', 'expo-*', '!expo-status-bar'], message: 'Use a device module.' };
const outsideDb = { group: ['drizzle-orm', 'drizzle-orm/*'], message: 'Queries belong in src/db.' };

const oneWayImports = LAYERS.flatMap((row, depth) =>
  row.map((folder) => {
    const barred = LAYERS.slice(0, depth + 1).flat();
    // Only context wires device code in, and only services reach the database.
    if (depth < 2) barred.push('db', 'device');
    const upward = {
      group: barred.filter((other) => other !== folder).map((other) => `@/${other}/*`),
      allowTypeImports: depth < 2,
      message: 'Imports go one way; see docs/architecture.md.',
    };
    const patterns = [
      ...(upward.group.length ? [upward] : []),
      { group: ['../*'], message: 'Import from another folder with @/.' },
      ...(folder === 'device' ? [] : [outsideDevice]),
      ...(folder === 'db' ? [] : [outsideDb]),
    ];
    return {
      files: [`src/${folder}/**/*.{ts,tsx}`],
      rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
    };
  }),
);

module.exports = defineConfig([
  { ignores: ['dist', 'build', '.expo', 'drizzle', 'ios', 'android', 'test-results'] },
  expo,
  {
    // The type checker resolves every import, platform twins included.
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['{src,scripts,bench,plugins}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', 'Buffer'],
    },
  },
  ...oneWayImports,
  {
    files: ['*.js', 'plugins/**', 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['tests/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
