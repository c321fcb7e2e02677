const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A directory of src/ imports only from earlier rows.
const LAYERS = [
  ['theme'],
  ['i18n'],
  ['utils'],
  ['services'],
  ['api'],
  ['routes'],
  ['sync'],
  ['components'],
  ['features/accounts', 'features/patients'],
  [
    'features/notifications',
    'features/scheduling',
    'features/certificates',
    'features/patient-import',
    'features/patient-links',
  ],
  [
    'features/offline',
    'features/reminders',
    'features/finances',
    'features/records',
    'features/assessments',
    'features/documents',
    'features/supervision',
    'features/calendar-sync',
    'features/account-data',
  ],
  ['features/recordings', 'features/invoices'],
  ['features/agenda', 'features/patient-record', 'features/settings'],
  ['navigation'],
];

const layerZones = LAYERS.flatMap((layer, index) =>
  layer.flatMap((target) =>
    LAYERS.slice(index)
      .flat()
      .filter((directory) => directory !== target)
      .map((directory) => ({ target: `./src/${target}`, from: `./src/${directory}` })),
  ),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server/.venv', 'server/var', 'test-results', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
        },
      ],
      // These parse every imported package to check what tsc already checks.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx,mts}'],
    ignores: ['**/__tests__/**'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      // expo-crypto's key factories are declared to return the base class of the type that its functions take.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './e2e', './test'] }] },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
]);
