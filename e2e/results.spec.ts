import { expect, getVisibleText, openApp, pressButton, test } from './support/app';
import { createProfileStores, SINGLE_PARENT, TENANT } from './support/profiles';
import { openResults } from './support/questionnaire';

const openResultsOf = async (page, profile) => {
  await openApp(page, { stores: createProfileStores(profile) });
  await openResults(page);
};

test('acceptance 4: copying an answer fills the clipboard and confirms it', async ({ page }) => {
  await openResultsOf(page, TENANT);
  await pressButton(page, /^Aide au logement/);

  await pressButton(page, /550 Copier$/);

  await expect(page.getByText('Copié', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('550');
});

test('a row to be confirmed opens its missing question', async ({ page }) => {
  await openResultsOf(page, { ...TENANT, monthlyNetIncome: null });

  await pressButton(page, /^Aide au logement.*Il manque/);
  await page.getByRole('textbox').fill('1100');
  await pressButton(page, 'Enregistrer');

  await expect(page.getByRole('button', { name: /^Aide au logement.*84\s€/ })).toBeVisible();
});

test('refining asks first for the answer that unlocks most money', async ({ page }) => {
  await openResultsOf(page, { ...TENANT, monthlyNetIncome: null });

  await pressButton(page, 'Affiner mes résultats');

  await expect(page.getByRole('heading', { name: /revenu net par mois/ })).toBeVisible();
});

test('a refused benefit names the failed condition', async ({ page }) => {
  await openResultsOf(page, TENANT);

  await pressButton(page, /^Non éligibles/);

  await expect(
    page.getByRole('button', { name: /^Allocations familiales.*enfants/ })
  ).toBeVisible();
});

test('pitfall 12: a yearly grant shows its period and its claim window', async ({ page }) => {
  await openResultsOf(page, SINGLE_PARENT);

  await expect(
    page.getByRole('button', { name: /^Bourse de collège.*€ par an.*septembre/ })
  ).toBeVisible();
});

test('pitfall 13: a benefit already received leaves the total and offers no first claim', async ({
  page,
}) => {
  await openResultsOf(page, { ...TENANT, receivedBenefits: ['housing_aid'] });
  await expect(getVisibleText(page, /^207\s€$/)).toHaveCount(2);

  await pressButton(page, /^Déjà perçues/);
  await pressButton(page, /^Aide au logement/);

  await expect(page.getByText('Déjà perçue', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Commencer la démarche' })).toHaveCount(0);
});

test('a ticked document is still ticked after a restart', async ({ page }) => {
  await openResultsOf(page, TENANT);
  await pressButton(page, /^Aide au logement/);
  await page.getByRole('checkbox').first().click();

  await page.reload();
  await openResults(page);
  await pressButton(page, /^Aide au logement/);

  await expect(page.getByRole('checkbox').first()).toBeChecked();
});

test('a job loss leads to the end-of-contract bonus', async ({ page }) => {
  await openResultsOf(page, { ...TENANT, situations: ['job_loss'] });

  await pressButton(page, /^Votre prime de fin de contrat/);

  await expect(page.getByRole('textbox', { name: 'Total brut du contrat' })).toBeVisible();
});

test('overseas, the total names possible benefits and offers the official simulator', async ({
  page,
}) => {
  await openResultsOf(page, { ...TENANT, postcode: '97400' });

  await expect(page.getByRole('link', { name: /simulateur officiel/ })).toBeVisible();
  await expect(getVisibleText(page, /aides possibles, à vérifier/).last()).toBeVisible();
});
