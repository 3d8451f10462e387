import { LANGUAGES } from '@Types/language';

import { createI18n, findSupportedLanguage, RESOURCES } from './i18n';

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  return flattenTexts(RESOURCES[language].translation).map(([key, text]) => [
    key,
    [...new Set(text.match(/{{\w+}}/g))].sort(),
  ]);
}

test.each(LANGUAGES)('%s has every English key, with the same placeholders', (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expected = getPlaceholdersByKey('en').filter(
    ([key]) => pluralCategories.includes('one') || !key.endsWith('_one'),
  );

  expect(Object.fromEntries(getPlaceholdersByKey(language))).toEqual(Object.fromEntries(expected));
});

test('a count of one takes the singular', () => {
  expect(createI18n('es').t('common.delay.behind', { count: 1 })).toBe('1 día de retraso');
});

test('the first supported device language is used', () => {
  expect(findSupportedLanguage(['fr', 'ko', 'en'])).toBe('ko');
});

test('an unsupported device language falls back to English', () => {
  expect(findSupportedLanguage(['fr', null])).toBe('en');
});
