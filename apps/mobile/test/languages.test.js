import { globSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@food-basket/rules';
import { i18n } from '@/i18n';
import { launch, openTab, phone, press, requestsTo, see, type } from './kit';
import { startKitchen } from './kit/kitchen';

test('every catalog has the same keys and placeholders in all four languages', () => {
  const catalogs = globSync(join(__dirname, '../src/**/*texts.ts'));
  for (const file of catalogs) require(file);
  const shapeOf = (language) =>
    Object.entries(i18n.getDataByLanguage(language))
      .flatMap(([name, texts]) =>
        Object.entries(texts).map(
          ([key, text]) => `${name}.${key} ${text.match(/{{.+?}}/g)?.sort()}`,
        ),
      )
      .sort();

  // Two catalogs under one name would overwrite each other's texts.
  expect(Object.keys(i18n.getDataByLanguage('en'))).toHaveLength(catalogs.length);
  for (const language of LANGUAGES) expect(shapeOf(language)).toEqual(shapeOf('en'));
});

test('the app follows the device’s language until one is chosen in Profile', async () => {
  const { coop, chef } = await startKitchen();
  phone.locales = ['ca-ES', 'de-DE'];
  await launch();
  await type('Serveradresse', coop.url);
  await type('E-Mail', chef.email);
  await type('Passwort', chef.password);
  await press('Anmelden');
  await see('1,20 € / head');
  await see('0 Positionen');

  await openTab('Profil');
  await press(/^Sprache/);
  await press('Français', 'radio');
  await see('Point de retrait');
  expect((await chef.call('getProfile')).language).toBe('fr');

  await launch();
  await see('0 ligne');
  expect(requestsTo('GET /products').at(-1).headers['accept-language']).toBe('fr');
});
