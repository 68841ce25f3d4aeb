import { readFile } from 'node:fs/promises';

import {
  expect,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  readStore,
  test,
} from './support/app';
import {
  comparePayment,
  describeNotice,
  openAgencyReply,
  openPaymentCheck,
  openWhatIf,
  reopenAt,
  YOUNG_ADULT,
} from './support/followUp';
import { createProfileStores, TENANT } from './support/profiles';

test('follow-up: a what-if compares budgets and leaves the profile unchanged', async ({ page }) => {
  await openWhatIf(page, TENANT);
  const storedProfile = await readStore(page, 'profile');

  await page.getByLabel('Votre salaire net par mois').fill('1 400 €');
  await expect(
    page.getByRole('img', { name: /^300\s€ de salaire en plus\s: il vous reste \d+\s€ de plus$/ })
  ).toBeVisible();
  await pressButton(page, /^Changer le loyer/);
  await pressButton(page, /^Loyer hors charges/);
  await page.getByRole('dialog').getByRole('textbox').fill('700');
  await pressButton(page, 'Simuler');

  await expect(page.getByLabel(/^Loyer à payer.+550.+700/)).toBeVisible();
  expect(await readStore(page, 'profile')).toEqual(storedProfile);
});

test('follow-up: a coming right is reminded, then announced with its cause', async ({ page }) => {
  await openApp(page, { stores: createProfileStores(YOUNG_ADULT) });
  await expect(page.getByText('Possible dès le 20 mars 2027')).toBeVisible();

  await pressButton(page, 'Me le rappeler');
  await expect
    .poll(async () => (await readStore(page, 'procedures'))?.deadlines[0].dueDate)
    .toBe('2027-03-20');
  await reopenAt(page, '2027-07-10T10:00:00+02:00');

  await expect(
    page.getByRole('button', { name: /RSA.+Nouveau droit.+Votre âge a changé/ })
  ).toBeVisible();
  await pressButton(page, 'Rien n’a changé');
  await expect(page.getByText(/^Votre dossier est-il toujours juste/)).toBeHidden();
});

test('follow-up: a payment check warns in both directions', async ({ page }) => {
  await openPaymentCheck(page);

  await comparePayment(page, '20,50');
  await expect(page.getByText(/de moins que l’estimation/)).toBeVisible();

  await comparePayment(page, '900');
  await expect(page.getByText(/peut-être un trop-perçu/)).toBeVisible();
});

test('follow-up: an agency letter gives deadlines, a reply and a procedure', async ({ page }) => {
  await openAgencyReply(page);

  await describeNotice(page, /autre aide/, /^Je dois rembourser/, '5 janvier 2027');
  await expect(page.getByText('Jusqu’au 5 mars 2027')).toBeVisible();
  await pressButton(page, /^Payer en plusieurs fois/);
  await page.getByLabel('Somme réclamée').fill('1 250,50');
  await page.getByLabel(/^Mensualité/).fill('120');
  await page.getByLabel(/^Adresse du destinataire/).fill('1 rue de la Caf\n69003 Lyon');
  await pressButton(page, 'Voir ma démarche');
  await expect(getVisibleText(page, 'Contester la décision')).toBeVisible();
  await pressButton(page, /^Payer en plusieurs fois/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Exporter en PDF');

  const letter = await readFile(await (await download).path(), 'utf8');
  expect(letter).toMatch(/11 mensualités de 120,00/);
});

test('follow-up: deleting all data erases the letters and the snapshot', async ({ page }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openAgencyReply(page);
  await describeNotice(page, /RSA/, /^Une aide est refusée/, '05/01/2027');
  await pressButton(page, /^Contester/);
  await page.getByLabel(/^Pourquoi contestez-vous/).fill('MARKER');
  await expect.poll(readStorage).toMatch(/MARKER.+1996-05-14/);

  await page.reload();
  await openTab(page, 'Mon dossier');
  await pressButton(page, 'Supprimer toutes mes données');
  await pressButton(page, 'Tout supprimer');

  await expect.poll(readStorage).not.toMatch(/MARKER|1996-05-14/);
});
