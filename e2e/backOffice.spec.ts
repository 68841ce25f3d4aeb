import { API_URL } from './support/addresses';
import { expect, openApp, pressButton, test } from './support/app';
import { createProfileStores, TENANT } from './support/profiles';

const PARAMETER_LABEL = /montant forfaitaire d’une personne seule/;
const MAX_REFRESH_DELAY_MS = 30_000;
const JOBLESS_TENANT = { ...TENANT, employment: 'inactive', monthlyNetIncome: 0 };

const signInAsEditor = async (browser, email) => {
  const page = await browser.newPage({ viewport: { width: 1280, height: 800 } });
  await page.goto(`${API_URL}/admin/`);
  await page.getByLabel('Adresse e-mail').fill(email);
  await page.getByLabel('Mot de passe').fill('pecule-dev');
  await pressButton(page, 'Connexion');
  return page;
};

const openLink = (page, name) => page.getByRole('link', { name }).first().click();

/** The app waits a random delay after a publication, which the test skips. */
const expectRsaAmount = (page, amount) =>
  expect(async () => {
    await page.clock.fastForward(MAX_REFRESH_DELAY_MS);
    await expect(page.getByRole('button', { name: /Revenu de solidarité active/ })).toContainText(
      amount,
      { timeout: 2_000 }
    );
  }).toPass({ timeout: 30_000 });

test('a published RSA amount reaches the open app, and a rollback restores it', async ({
  page,
  browser,
}) => {
  await page.clock.install();
  await openApp(page, { stores: createProfileStores(JOBLESS_TENANT) });
  await pressButton(page, 'Voir mes aides');
  await expectRsaAmount(page, '573 €');
  const editor = await signInAsEditor(browser, 'redaction@pecule.test');
  const reviewer = await signInAsEditor(browser, 'relecture@pecule.test');

  await test.step('an editor adds a dated value', async () => {
    await openLink(editor, /^Barèmes$/);
    await editor.locator('#searchbar').fill('RSA montant forfaitaire');
    await pressButton(editor, 'Rechercher');
    await openLink(editor, PARAMETER_LABEL);
    await pressButton(editor, 'Ajouter une valeur');
    await editor.getByLabel('À partir du').last().fill('2027-01-10');
    await editor.getByLabel('Valeur', { exact: true }).last().fill('700,00 €');
    await pressButton(editor, 'Enregistrer le brouillon');

    await expect(editor.getByText('Une autre personne doit relire ce brouillon.')).toBeVisible();
  });

  await test.step('a second editor reviews and publishes it', async () => {
    await reviewer.reload();
    await openLink(reviewer, PARAMETER_LABEL);
    await expect(reviewer.getByRole('row', { name: /573,49\s€.*616\s€/ }).first()).toBeVisible();
    await pressButton(reviewer, 'Valider la relecture');
    await openLink(reviewer, 'Préparer la publication');
    await reviewer.getByLabel('Motif').fill('Revalorisation du RSA');
    await pressButton(reviewer, 'Publier maintenant');

    await expect(reviewer.getByText('Cette version est en ligne.')).toBeVisible();
    await expectRsaAmount(page, '616 €');
  });

  await test.step('a rollback restores the amount', async () => {
    await openLink(reviewer, 'Revenir à la version précédente');
    await reviewer.getByLabel('Motif').fill('Décret reporté');
    await pressButton(reviewer, 'Rétablir cette version');

    await expect(reviewer.getByText('Cette version est en ligne.')).toBeVisible();
    await expectRsaAmount(page, '573 €');
  });

  await test.step('the undone change is a draft that can be discarded', async () => {
    await editor.reload();
    editor.once('dialog', dialog => dialog.accept());
    await pressButton(editor, 'Abandonner les modifications');

    await expect(editor.getByText('Aucune modification n’attend de relecture.')).toBeVisible();
  });
});
