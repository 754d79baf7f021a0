// One lint configuration for every workspace. It also says which libraries each layer may use.
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const mobile = 'packages/mobile/src';

const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const noHttp = {
  group: ['axios', '**/services/http'],
  message: 'Go through a hook and a service.',
};
const noApi = {
  group: ['**/services/api/*'],
  allowTypeImports: true,
  message: 'Load data through a hook.',
};
const noNavigating = {
  group: ['@react-navigation/*'],
  importNames: [
    'useNavigation',
    'useRoute',
    'Link',
    'CommonActions',
    'StackActions',
  ],
  message: 'Only screens navigate; take a callback.',
};

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/generated',
    'data',
    'packages/mobile/{android,ios}',
  ]),
  js.configs.recommended,
  {
    rules: { eqeqeq: 'error', 'prefer-const': 'error', 'no-var': 'error' },
  },
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  { files: ['e2e/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['packages/mobile/test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: [`${mobile}/**/*.web.*`, `${mobile}/**/web/*`],
    languageOptions: {
      parserOptions: {
        projectService: false,
        project: 'packages/mobile/web/tsconfig.json',
      },
    },
  },
  {
    files: [`${mobile}/**`],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'Intl'],
    },
  },
  {
    files: [`${mobile}/**`],
    ignores: [`${mobile}/theme/**`],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours belong in the theme.',
        },
      ],
    },
  },
  forbid(
    ['packages/shared/src/**'],
    [
      {
        regex: '^[^.]|/(server|mobile)/',
        message: 'Shared code has no dependencies.',
      },
    ]
  ),
  {
    files: ['packages/shared/src/**'],
    rules: { 'no-restricted-globals': ['error', 'Intl'] },
  },
  forbid(
    ['packages/server/src/services/**'],
    [
      {
        group: ['express'],
        message: 'Services know nothing of HTTP.',
      },
    ]
  ),
  forbid(
    ['packages/transit/src/**'],
    [
      {
        regex:
          '^(node:)?(fs|path|https?|worker_threads)\\b|^(express|axios|piscina)$',
        message: 'The engine knows no HTTP, threads or data folder.',
      },
    ]
  ),
  forbid([`${mobile}/screens/**`], [noHttp, noApi]),
  forbid([`${mobile}/components/**`], [noHttp, noApi, noNavigating]),
  forbid([`${mobile}/{hooks,stores,helpers}/**`], [noHttp, noNavigating]),
  forbid(
    [`${mobile}/services/**`],
    [{ group: ['axios'], message: 'Use services/http.' }, noNavigating],
    [`${mobile}/services/http.ts`]
  )
);
