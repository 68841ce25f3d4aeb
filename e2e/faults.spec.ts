import { API_REQUESTS } from './support/addresses';
import { expect, openApp, openTab, pressButton, readStore, test } from './support/app';
import { createProfileStores, TENANT } from './support/profiles';
import { openResults } from './support/questionnaire';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

const SERVER_FAULTS = {
  'never answers': () => {},
  'answers 503': route =>
    route.fulfill({ status: 503, headers: CORS_HEADERS, body: 'Service Unavailable' }),
  'truncates its responses': route =>
    route.fulfill({
      headers: CORS_HEADERS,
      contentType: 'application/json',
      body: '{"schemaVersion":1,"ru',
    }),
};

for (const [description, handleRoute] of Object.entries(SERVER_FAULTS)) {
  test(`results open when the server ${description}`, async ({ page }) => {
    await page.route(API_REQUESTS, handleRoute);
    await openApp(page, { stores: createProfileStores(TENANT) });

    await openResults(page);

    await expect(page.getByRole('button', { name: /^Aide au logement.*84\s€/ })).toBeVisible();
  });
}

test('an answer that a full storage refused is reported, then saved on a retry', async ({
  page,
}) => {
  await openApp(page, { stores: createProfileStores(TENANT) });
  await openTab(page, 'Mon dossier');
  await page.evaluate(() => {
    let index = 0;
    for (let size = 2 ** 22; size >= 1;) {
      try {
        localStorage.setItem(`filler${index++}`, 'x'.repeat(size));
      } catch {
        size = Math.floor(size / 2);
      }
    }
  });

  await pressButton(page, /^Ville/);
  await page.getByRole('textbox').fill('Lyon');
  await pressButton(page, 'Enregistrer');
  await expect(page.getByRole('alert')).toContainText('Réponse non enregistrée');
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await pressButton(page, 'Réessayer');

  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await readStore(page, 'profile')).profile.city).toBe('Lyon');
});

test('a half-written file is reported and left as it is', async ({ page }) => {
  const text = '{"version":1,"state":{"profile":{"birthDate":"1996-';
  await openApp(page);
  await page.evaluate(value => localStorage.setItem('pecule:user:profile', value), text);

  await page.reload();

  await expect(page.getByText('Une partie de vos données n’a pas pu être lue')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('pecule:user:profile'))).toBe(text);
});
