import { en } from './catalogs/en';
import { CATALOGS, createTranslate } from './createTranslate';

const listPlaceholders = (message) => (message.match(/{{\w+}}/g) ?? []).sort();

test.each(Object.keys(CATALOGS))(
  'the %s catalog uses the placeholders of the English one',
  (language) => {
    const baseKeys = Object.keys(en).filter((key) => !key.endsWith('_one'));
    const listAllPlaceholders = (catalog) =>
      baseKeys.map((key) => [key, listPlaceholders(catalog[key])]);

    expect(listAllPlaceholders(CATALOGS[language])).toEqual(listAllPlaceholders(en));
  },
);

test.each([
  ['en', 1, 'in 1 second.'],
  ['en', 12, 'in 12 seconds.'],
  ['ar', 2, 'بعد ثانيتين.'],
  ['ar', 5, 'بعد 5 ثوانٍ.'],
  ['ar', 12, 'بعد 12 ثانية.'],
])('%s selects the plural form for %d', (language, count, expectedText) => {
  expect(createTranslate(language)('idleMessage', { count })).toContain(expectedText);
});

test('a language without a catalog uses English', () => {
  expect(createTranslate('sw')('next')).toBe('Next');
});
