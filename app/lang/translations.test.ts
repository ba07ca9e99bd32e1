import { en } from './en';
import { it as italian } from './it';
import { findLanguage } from './languages';

function listPlaceholders(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').map((name) => prefix + key + name)
      : listPlaceholders(text, `${prefix}${key}.`)
  );
}

test('each Italian text has the placeholders of the English one', () => {
  expect(listPlaceholders(italian).sort()).toEqual(listPlaceholders(en).sort());
});

test.each([
  [['de-DE', 'it-CH', 'en-GB'], 'it'],
  [['fr-FR'], 'en'],
])('the phone languages %j select %s', (languageTags, expected) => {
  expect(findLanguage(languageTags)).toBe(expected);
});
