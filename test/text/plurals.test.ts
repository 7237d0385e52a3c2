// Hermes has no Intl.PluralRules, so the phone's entry point loads a polyfill.

import { createI18n } from '@pawchime/mobile/src/i18n/i18n';
import { readFileSync } from 'node:fs';

test('plurals are right with the polyfill that the entry point loads', () => {
  expect(readFileSync('packages/mobile/index.ts', 'utf8')).toContain(
    "import 'intl-pluralrules'"
  );
  delete Intl.PluralRules;
  require('intl-pluralrules');
  const steps = language =>
    [1, 2].map(count => createI18n(language).t('common.steps', { count }));
  expect(steps('en')).toEqual(['1 step', '2 steps']);
  expect(steps('ja')).toEqual(['1歩', '2歩']);
  expect(steps('zh-Hant')).toEqual(['1 步', '2 步']);
});
