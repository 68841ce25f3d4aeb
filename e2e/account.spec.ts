import { DateTime } from 'luxon';

import {
  buyPass,
  exhaustQuota,
  generateEmail,
  openAccount,
  postTopic,
  readEmailedCode,
  signIn,
} from './support/account';
import { API_URL } from './support/addresses';
import {
  expect,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  test,
  writeSetting,
} from './support/app';

// The server decides on plans and months by the real date.
const REAL_CLOCK = { settings: { time: null } };

test('acceptance 9: the 7-day pass removes the cap until it expires', async ({ page }) => {
  await openApp(page, REAL_CLOCK);
  await exhaustQuota(page);
  await openTab(page, 'Assistant');
  await expect(getVisibleText(page, '0 sujet sur 5 restant')).toBeVisible();

  await pressButton(page, 'Voir les offres');
  await buyPass(page);
  await pressButton(page, 'Terminé');

  await expect(getVisibleText(page, /^Illimité$/)).toBeVisible();
  expect(await postTopic(page)).toBe(201);

  await writeSetting(page, 'time', DateTime.now().plus({ days: 7, hours: 2 }).toISO());
  await page.reload();
  await openTab(page, 'Assistant');

  await expect(getVisibleText(page, /sur 5 restants? ce mois-ci/)).toBeVisible();
});

test('a pass follows its account to another phone, live', async ({ page, browser }) => {
  const email = generateEmail();
  const otherPhone = await browser.newPage();
  for (const phone of [otherPhone, page]) {
    await openApp(phone, REAL_CLOCK);
    await openAccount(phone);
    await signIn(phone, email);
  }

  await pressButton(page, 'Voir les offres');
  await buyPass(page);

  await expect(getVisibleText(otherPhone, 'Pass 7 jours')).toBeVisible();
  await otherPhone.close();
});

test('a session survives a restart and ends at sign-out', async ({ page }) => {
  const email = generateEmail();
  await openApp(page, REAL_CLOCK);
  await openAccount(page);
  await signIn(page, email);

  await page.reload();
  await openAccount(page);
  await expect(getVisibleText(page, email)).toBeVisible();
  const logoutResponse = page.waitForResponse('**/auth/logout');
  await pressButton(page, 'Se déconnecter');

  expect((await logoutResponse).status()).toBe(204);
  await expect(page.getByLabel('Adresse e-mail')).toBeVisible();
});

test('deleting the account on the web signs the open app out', async ({ page, context }) => {
  const email = generateEmail();
  await openApp(page, REAL_CLOCK);
  await openAccount(page);
  await signIn(page, email);

  const webPage = await context.newPage();
  await webPage.goto(`${API_URL}/account/delete`);
  await webPage.getByLabel('Adresse e-mail').fill(email);
  await pressButton(webPage, 'Recevoir un code');
  await webPage.getByLabel('Code à six chiffres').waitFor();
  await webPage.getByLabel('Code à six chiffres').fill(await readEmailedCode(page, email));
  await pressButton(webPage, 'Supprimer mon compte');

  await expect(webPage.getByRole('heading')).toHaveText('Votre compte est supprimé');
  await expect(page.getByLabel('Adresse e-mail')).toBeVisible();
});
