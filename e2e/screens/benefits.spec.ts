import { chooseOption, openApp, openTab, pressButton, test } from '../support/app';
import { inspectScreen } from '../support/inspectScreen';
import { CONTACT, createProfileStores, SINGLE_PARENT, TENANT } from '../support/profiles';
import { answerQuestions, listTenantAnswers, openResults } from '../support/questionnaire';

test('screens: onboarding and questionnaire', async ({ page }) => {
  const { birthDate, residence, partner, children, housing, rent, postcode, employment, income } =
    listTenantAnswers(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'Commencer' }).waitFor();
  await inspectScreen(page, 'onboarding');

  await pressButton(page, 'Commencer');
  await pressButton(page, 'Continuer');
  await pressButton(page, /^Pourquoi cette question/);
  await inspectScreen(page, 'question-error');

  await answerQuestions(page, { birthDate, residence, partner });
  await chooseOption(page, 'Oui');
  await inspectScreen(page, 'question-children');

  await answerQuestions(page, { children, housing });
  await rent();
  await inspectScreen(page, 'question-rent');

  await answerQuestions(page, { rent, postcode, employment, income });
  await inspectScreen(page, 'question-situations');
  await pressButton(page, 'Continuer');
  await inspectScreen(page, 'question-received');
  await pressButton(page, 'Continuer');
  await inspectScreen(page, 'question-summary');
});

test('screens: empty home and file', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Estimer mes aides' }).waitFor();
  await inspectScreen(page, 'home-empty');

  await openTab(page, 'Mon dossier');
  await inspectScreen(page, 'file-empty');
});

test('screens: home, results and an eligible benefit', async ({ page }) => {
  await openApp(page, {
    stores: createProfileStores({
      ...SINGLE_PARENT,
      firstNames: 'Zoé',
      receivedBenefits: ['family_allowance'],
    }),
  });
  await page.getByRole('button', { name: 'Voir mes aides' }).waitFor();
  await inspectScreen(page, 'home');

  await openResults(page);
  await pressButton(page, /^Déjà perçues/);
  await inspectScreen(page, 'results');

  await pressButton(page, /^Aide au logement/);
  await inspectScreen(page, 'benefit-eligible');
});

test('screens: missing answers and a refused benefit', async ({ page }) => {
  await openApp(page, { stores: createProfileStores({ ...TENANT, monthlyNetIncome: null }) });
  await openResults(page);
  await inspectScreen(page, 'results-maybe');

  await pressButton(page, 'Affiner mes résultats');
  await inspectScreen(page, 'refine');

  await pressButton(page, 'Fermer');
  await pressButton(page, /^Non éligibles/);
  await pressButton(page, /^Allocations familiales/);
  await inspectScreen(page, 'benefit-refused');
});

test('screens: overseas results', async ({ page }) => {
  await openApp(page, { stores: createProfileStores({ ...TENANT, postcode: '97400' }) });
  await openResults(page);
  await inspectScreen(page, 'results-overseas');

  await pressButton(page, /^Aide au logement/);
  await inspectScreen(page, 'benefit-unavailable');
});

test('screens: my file', async ({ page }) => {
  await openApp(page, { stores: createProfileStores({ ...TENANT, ...CONTACT }) });
  await openTab(page, 'Mon dossier');
  await inspectScreen(page, 'file');

  await pressButton(page, /^Loyer/);
  await inspectScreen(page, 'file-edit');

  await pressButton(page, 'Fermer');
  await pressButton(page, 'Supprimer toutes mes données');
  await inspectScreen(page, 'file-delete');
});

test('screens: unreadable data', async ({ page }) => {
  await openApp(page, { stores: { profile: 'unreadable' } });
  await page.getByRole('button', { name: 'Réessayer' }).waitFor();

  await inspectScreen(page, 'storage-failure');
});
