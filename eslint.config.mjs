import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const APP = 'apps/mobile/src';
const LAYERS = ['app', 'features', 'domain', 'infrastructure', 'components', 'theme', 'strings'];
const NEVER_RECORDED = 'Audio lives in memory only; a recorder writes it to a file.';
const NOT_IN_HERMES = 'Hermes lacks this.';

/** Lets a layer of the app import only itself and the layers named. */
function layer(name, allowed, morePatterns = []) {
  const forbidden = [...LAYERS, 'tests'].filter((other) => ![name, ...allowed].includes(other));
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${forbidden.join('|')})(/|$)`,
      message: `${name} may import only: ${[name, ...allowed].join(', ')}.`,
    },
    ...morePatterns,
  ];
  return {
    files: [`${APP}/${name}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const viaAdapter = {
  regex:
    '^(axios|expo-(sqlite|audio|file-system|secure-store|speech|network|crypto)|@react-native-async-storage/.*)$',
  message: 'Reach this through an interface in domain/ports.',
};

export default tseslint.config(
  {
    ignores: ['**/dist', '**/.expo', 'test-results', 'apps/mobile/{android,ios}', '**/*-env.d.ts'],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  prettier,
  {
    rules: {
      // tsc knows the globals better.
      'no-undef': 'off',
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{cjs,config.ts}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps/*/src,packages/*/src,bench,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/server/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '/(e2e|tests|bench|mobile)/', message: 'The server stands alone.' }],
        },
      ],
    },
  },
  {
    files: [`${APP}/**`, 'apps/mobile/public/**', 'packages/protocol/src/**'],
    ignores: ['**/tests/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'WebAssembly', message: NOT_IN_HERMES },
        { name: 'crypto', message: NOT_IN_HERMES },
      ],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: NOT_IN_HERMES,
        })),
        { property: 'toSorted', message: NOT_IN_HERMES },
        { property: 'groupBy', message: NOT_IN_HERMES },
        {
          object: 'Alert',
          property: 'alert',
          message: 'It does nothing on web: use ConfirmDialog.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^((use)?AudioRecorder.*|MediaRecorder|startFileRecording)$/]',
          message: NEVER_RECORDED,
        },
        {
          selector: 'Identifier[name="getIpAddressAsync"]',
          message: 'It contacts a third party.',
        },
        { selector: 'Literal[regex.flags=/v/]', message: NOT_IN_HERMES },
      ],
    },
  },
  layer('app', ['features', 'infrastructure', 'components', 'theme', 'strings', 'domain']),
  layer('features', ['domain', 'components', 'theme', 'strings'], [viaAdapter]),
  layer('infrastructure', ['domain']),
  layer(
    'domain',
    [],
    [
      {
        regex: '^(react|expo|@expo|@react|@tanstack|zustand|axios)',
        message: 'domain is pure TypeScript.',
      },
    ],
  ),
  layer('components', ['theme'], [viaAdapter]),
  layer('theme', []),
  layer('strings', []),
);
