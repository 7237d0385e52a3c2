// Lint rules, including the import directions of docs/architecture.md and
// the JavaScript that Hermes lacks.

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const forbidImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});
const TOOLING = {
  regex: '^@pawchime/dev|(^|/)(dev|test|bench|scripts)/',
  message: 'The app never imports its tooling; stand-ins are handed in.',
};
const REACT = {
  regex:
    '^(react|react-native|expo)(-|/|$)|^@notifee|\\./(screens|components|hooks|context|navigation)/',
  allowTypeImports: true,
  message:
    'This layer runs with no screen and reaches the phone through platform/.',
};
const ADAPTERS = {
  regex: '/platform/(?!.*types$)',
  message: 'Only index.ts builds real adapters.',
};
const APP = {
  regex: '^@pawchime/mobile|/mobile/|^node:',
  message: 'Rules do no I/O.',
};

const HERMES_LACKS = 'Hermes lacks this.';
const MISSING_ON_HERMES = [
  ...[
    'PluralRules',
    'Segmenter',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
  ].map(property => ({ object: 'Intl', property })),
  { property: 'toSorted' },
].map(entry => ({ ...entry, message: HERMES_LACKS }));
const HERMES_SYNTAX = [
  'Literal[regex.flags=/v/]',
  "Property[key.name='style'][value.value='unit']",
  'Property[key.name=/^(notation|signDisplay)$/]',
].map(selector => ({ selector, message: HERMES_LACKS }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'packages/mobile/{android,ios}']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.js', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{packages,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: [
      'packages/*/{src,modules}/**/*.{ts,tsx}',
      'packages/mobile/*.{ts,tsx}',
    ],
    languageOptions: {
      parserOptions: {
        project: 'packages/mobile/tsconfig.json',
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      ...forbidImports(TOOLING),
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-syntax': ['error', ...HERMES_SYNTAX],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['packages/shared/**'], rules: forbidImports(TOOLING, REACT, APP) },
  {
    files: ['packages/mobile/src/{services,db}/**'],
    rules: forbidImports(TOOLING, REACT, ADAPTERS),
  },
  {
    files: [
      'packages/mobile/src/{screens,components,hooks,context,navigation}/**',
    ],
    rules: {
      ...forbidImports(TOOLING, ADAPTERS),
      'no-restricted-syntax': [
        'error',
        ...HERMES_SYNTAX,
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  }
);
