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
  ['rules', 'analysis', 'lib'],
  ['audio'],
  ['utils', 'constants'],
];

const outsideDevice = { group: ['expo', 'expo-*', '!expo-status-bar'], message: 'Use a device module.' };
const outsideDb = { group: ['drizzle-orm', 'drizzle-orm/*'], message: 'Queries belong in src/db.' };
const outsideAnalysis = { group: ['@/analysis/*'], message: 'Import from @/analysis.' };
const outsideContext = {
  group: ['@/context/*'],
  importNames: ['useJournal', 'useLive'],
  message: 'Use a named hook, or add one to src/context.',
};
const noQueries = {
  group: ['@tanstack/react-query'],
  allowTypeImports: true,
  message: 'Queries belong in src/context.',
};

const oneWayImports = LAYERS.flatMap((row, depth) =>
  row.map((folder) => {
    const barred = LAYERS.slice(0, depth + 1).flat();
    // Only context wires device code in, and only services reach the database.
    if (depth < 2) barred.push('db', 'device');
    const upward = {
      group: barred.filter((other) => other !== folder).map((other) => `@/${other}`),
      // Screens name the types of rows, and the database names the type of its connection.
      allowTypeImports: depth < 2 || folder === 'db',
      message: 'Imports go one way; see docs/architecture.md.',
    };
    const patterns = [
      ...(upward.group.length ? [upward] : []),
      { group: ['../*'], message: 'Import from another folder with @/.' },
      ...(folder === 'device' ? [] : [outsideDevice]),
      ...(folder === 'db' ? [] : [outsideDb]),
      ...(folder === 'analysis' ? [] : [outsideAnalysis]),
      ...(depth < 2 ? [outsideContext, noQueries] : []),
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
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/ui/touchable.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable'],
          message: 'Use Touchable, so that a repeated tap acts once.',
        },
      ],
    },
  },
  ...oneWayImports,
  {
    files: ['*.js', 'plugins/**', 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['tests/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
