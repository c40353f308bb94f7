import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Keeps a layer from importing what lies outside its reach. Types may cross. */
const layer = (files, message, ...forbidden) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [{ regex: forbidden.join('|'), message, allowTypeImports: true }] },
    ],
  },
});
const folders = (...names) => `^\\.\\./(.*/)?(${names.join('|')})/`;
const QUERIES = '^(kysely|pg|better-sqlite3)$';
const DEVICE = '^(expo-(?!status-bar)|@react-native-async-storage|@react-native-community/netinfo|@sentry)';
const app = (...names) => names.map((name) => `mobile/src/${name}/**`);

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  { files: ['mobile/**'], extends: [expo] },
  {
    files: ['**/*.{ts,mts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.strict.map(({ rules }) => rules)),
  },
  { files: ['**/*.{js,mjs,ts,mts,tsx}'], ignores: ['mobile/**/*.{js,ts,tsx}'], extends: [typescript.configs.base] },
  {
    files: ['**/*.{js,mjs,ts,mts,tsx}'],
    rules: { eqeqeq: 'error', 'no-empty': 'error', 'no-empty-pattern': 'error', 'prefer-const': 'error' },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  // TypeScript resolves imports, platform files included.
  {
    files: ['mobile/**'],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['{core,backend,mobile}/src/**/*.{ts,mts,tsx}', 'bank/lib/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },

  layer(['core/src/**'], 'core does no I/O and imports neither side.', '^node:', '/(backend|mobile)/', '^@cma/'),
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Take the time as an argument.',
        },
        {
          selector: 'MemberExpression[object.name="Math"][property.name="random"]',
          message: 'Take randomness as an argument.',
        },
      ],
    },
  },
  layer(['bank/{lib,src}/**'], 'The bank imports only core.', '/(backend|mobile)/'),
  {
    files: ['mobile/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '/bank/', message: 'Keys stay off the phone.' }] }],
    },
  },
  layer(['backend/src/routes/**'], 'Routes go through services.', folders('database'), QUERIES),
  layer(
    ['backend/src/{services,jobs}/**'],
    'Only repositories hold queries.',
    folders('routes', 'middlewares'),
    QUERIES,
  ),
  layer(
    ['backend/src/database/**'],
    'The database layer knows nothing above it.',
    folders('routes', 'services', 'middlewares'),
  ),
  layer(app('screens', 'components'), 'Markup goes through hooks.', folders('store', 'services'), DEVICE),
  layer(app('hooks'), 'Hooks go through stores.', folders('services', 'screens', 'components'), DEVICE),
  layer(
    app('store'),
    'Stores use services only.',
    folders('hooks', 'screens', 'components', 'navigation'),
    DEVICE,
    '^react',
  ),
  layer(app('services'), 'Services know nothing above them.', folders('store', 'hooks', 'screens', 'components')),
  {
    files: app('screens', 'components', 'styles/*').concat('mobile/src/**/*.styles.ts'),
    ignores: ['mobile/src/styles/tokens.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Colours come from styles/tokens.ts.' },
      ],
    },
  },
);
