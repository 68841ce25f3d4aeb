import {
  chooseOption,
  expect,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  readStore,
  test,
} from './support/app';
import { createProfileStores, TENANT } from './support/profiles';
import {
  answerQuestions,
  fillBirthDate,
  listTenantAnswers,
  openResults,
} from './support/questionnaire';

const startQuestionnaire = async page => {
  await openApp(page);
  await pressButton(page, 'Estimer mes aides');
};

test('acceptance 1: a fresh install shows the disclaimer, no procedure and the questionnaire prompt', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('Votre dossier reste sur ce téléphone')).toBeVisible();

  await pressButton(page, 'Plus tard');

  await expect(getVisibleText(page, /n’est pas un service public/)).toBeVisible();
  await expect(page.getByText('Aucune démarche en cours')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Estimer mes aides' })).toBeVisible();
  await expect(page.getByText(/€\spar mois/)).toHaveCount(0);
});

test('acceptance 2: a tenant gets housing aid, with its reasons', async ({ page }) => {
  await startQuestionnaire(page);

  await answerQuestions(page, listTenantAnswers(page));
  await openResults(page);
  await pressButton(page, /^Aide au logement.*84\s€ par mois/);

  await expect(page.getByText('Éligible', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Pourquoi vous y avez droit' })).toBeVisible();
  await expect(getVisibleText(page, /Vous payez 550\s€ de loyer/)).toBeVisible();
});

test('acceptance 3: without an income, benefits are to be confirmed and name it', async ({
  page,
}) => {
  await startQuestionnaire(page);

  await answerQuestions(page, { ...listTenantAnswers(page), income: null });
  await openResults(page);

  await expect(page.getByRole('heading', { name: 'À confirmer' })).toBeVisible();
  for (const title of ['Aide au logement', 'Prime d’activité', 'Revenu de solidarité active']) {
    await expect(
      page.getByRole('button', { name: new RegExp(`^${title}.*Il manque.*Revenu mensuel`) })
    ).toBeVisible();
  }
});

test('the questionnaire resumes after a restart, past a skipped question', async ({ page }) => {
  await startQuestionnaire(page);
  await answerQuestions(page, { birthDate: listTenantAnswers(page).birthDate, residence: null });

  await page.reload();
  await pressButton(page, 'Reprendre le questionnaire');

  await expect(page.getByRole('heading', { name: /en couple/ })).toBeVisible();
});

test('an impossible birth date is explained and not stored', async ({ page }) => {
  await startQuestionnaire(page);

  await fillBirthDate(page, '31', '06', '1990');
  await pressButton(page, 'Continuer');

  await expect(page.getByRole('alert')).toContainText('Cette date n’existe pas');
  await expect(page.getByRole('textbox', { name: 'Jour' })).toHaveValue('31');
  expect(await readStore(page, 'profile')).toBeUndefined();
});

test('pitfall 6: a postcode that spans two zones asks for the commune', async ({ page }) => {
  await openApp(page, { stores: createProfileStores(TENANT) });
  await openTab(page, 'Mon dossier');

  await pressButton(page, /^Code postal/);
  await page.getByRole('textbox').fill('13330');
  await pressButton(page, 'Enregistrer');
  await chooseOption(page, 'La Barben');
  await pressButton(page, 'Enregistrer');

  await expect(page.getByRole('button', { name: /^Commune La Barben/ })).toBeVisible();
});
