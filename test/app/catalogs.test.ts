import {en} from '../../src/shared/i18n/en';
import {pt} from '../../src/shared/i18n/pt';

/** Returns `[key, text]` for every string, with dot-separated keys. */
const flattenCatalog = (catalog, prefix = '') =>
  Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'object'
      ? flattenCatalog(value, `${prefix}${key}.`)
      : [[prefix + key, value]],
  );

const listKeys = catalog =>
  flattenCatalog(catalog)
    .map(([key]) => key)
    .sort();

/** A placeholder includes its format, as in `{{amount, money}}`. */
const getPlaceholdersByKey = catalog =>
  Object.fromEntries(
    flattenCatalog(catalog).map(([key, text]) => [
      key,
      new Set(text.match(/{{.*?}}/g)),
    ]),
  );

test('both catalogs have the same keys', () => {
  expect(listKeys(pt)).toEqual(listKeys(en));
});

test('each string has the same placeholders in both catalogs', () => {
  expect(getPlaceholdersByKey(pt)).toEqual(getPlaceholdersByKey(en));
});

describe.each([
  ['English', en],
  ['Portuguese', pt],
])('the %s catalog', (_, catalog) => {
  test('has no blank string', () => {
    expect(flattenCatalog(catalog).filter(([, text]) => !text.trim())).toEqual(
      [],
    );
  });

  test('has both forms of every plural', () => {
    const listPluralStems = suffix =>
      new Set(
        listKeys(catalog)
          .filter(key => key.endsWith(suffix))
          .map(key => key.slice(0, -suffix.length)),
      );
    expect(listPluralStems('_one')).toEqual(listPluralStems('_other'));
  });
});
