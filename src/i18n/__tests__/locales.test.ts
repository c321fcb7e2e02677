import { TRANSLATIONS } from '..';

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(translations: object) {
  return Object.fromEntries(
    flattenTexts(translations).map(([key, text]) => [key, new Set(text.match(/{{(?!count).*?}}/g))]),
  );
}

it('has each English text in Portuguese, with the same placeholders', () => {
  expect(listPlaceholdersByKey(TRANSLATIONS['pt-BR'])).toEqual(listPlaceholdersByKey(TRANSLATIONS.en));
});

it('translates each error code in one namespace only', () => {
  const codes = Object.values(TRANSLATIONS.en).flatMap((namespace) => Object.keys(namespace.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
