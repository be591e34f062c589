import { resolveLocale } from '.';
import en from './en';
import es from './es';

function listEntries(node, keyPath = '') {
  if (typeof node === 'string') return [[keyPath, node]];
  return Object.entries(node).flatMap(([key, child]) => listEntries(child, `${keyPath}.${key}`));
}

function mapPlaceholders(translations) {
  return Object.fromEntries(
    listEntries(translations).map(([key, text]) => [key, (text.match(/{{.+?}}/g) ?? []).sort()]),
  );
}

test('English and Spanish have the same keys', () => {
  expect(Object.keys(mapPlaceholders(es)).sort()).toEqual(Object.keys(mapPlaceholders(en)).sort());
});

test('English and Spanish have the same placeholders', () => {
  expect(mapPlaceholders(es)).toEqual(mapPlaceholders(en));
});

test.each([
  ['system', ['es-AR'], 'es-AR'],
  ['system', ['fr-FR', 'es-ES'], 'es-ES'],
  ['system', ['fr-FR'], 'en-US'],
  ['es', ['en-US'], 'es-MX'],
  ['en', ['es-MX', 'en-GB'], 'en-GB'],
])(
  'resolves the setting %s on a phone with %j to %s',
  (languageSetting, languageTags, expectedLocale) => {
    const deviceLocales = languageTags.map((languageTag) => ({
      languageTag,
      languageCode: languageTag.slice(0, 2),
    }));

    expect(resolveLocale(languageSetting, deviceLocales)).toBe(expectedLocale);
  },
);
