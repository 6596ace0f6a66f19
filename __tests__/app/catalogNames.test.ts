/** The catalogue's names in the interface language. */
import i18next from 'i18next';
import { ACCESSORIES } from '../../protocol/catalog/accessories';
import { DANCES } from '../../protocol/catalog/dances';
import { FACES } from '../../protocol/catalog/faces';
import { catalogName, LANGUAGES } from '../../src/i18n';
import { expectShown, launch, tap } from './support/owner';

afterEach(() => i18next.changeLanguage('en'));

test('each translation names every bundled catalogue item', () => {
  const keys = Object.entries({ face: FACES, dance: DANCES, accessory: ACCESSORIES }).flatMap(
    ([type, items]) => items.map(({ id }) => `${type}/${id}`),
  );
  for (const { catalog } of LANGUAGES.slice(1)) {
    expect(Object.keys(catalog).sort()).toEqual(keys.sort());
  }
});

test('an item shows in the interface language, or else with the name that it came with', async () => {
  await i18next.changeLanguage('zh');
  launch();
  await tap('welcome-browse', 'tile-faces');
  await expectShown('face-starry', '星星眼');
  expect(catalogName('face', 'new.face', 'Brand new')).toBe('Brand new');
});
