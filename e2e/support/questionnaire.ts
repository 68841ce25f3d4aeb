import { pressButton } from './app';

export const choose = (scope, name) => scope.getByRole('radio', { name }).first().click();

export const fillBirthDate = async (page, day, month, year) => {
  await page.getByRole('textbox', { name: 'Jour' }).fill(day);
  await page.getByRole('textbox', { name: 'Mois' }).fill(month);
  await page.getByRole('textbox', { name: 'Année' }).fill(year);
};

/** One function per question screen of a single, employed tenant. */
export const listTenantAnswers = page => ({
  birthDate: () => fillBirthDate(page, '14', '5', '1996'),
  residence: () => choose(page, 'Nationalité française'),
  partner: () => choose(page, 'Non'),
  children: () => choose(page, 'Non'),
  housing: () => choose(page, 'Locataire'),
  rent: async () => {
    await choose(page, 'Non');
    await page.getByRole('textbox', { name: /loyer/ }).fill('550');
  },
  postcode: () => page.getByRole('textbox', { name: /code postal/ }).fill('69007'),
  employment: () => choose(page, 'Salarié en CDI'),
  income: () => page.getByRole('textbox', { name: /revenu net/ }).fill('1 100 €'),
  situations: () => page.getByRole('heading', { name: /situations/ }).waitFor(),
  receivedBenefits: () => page.getByRole('button', { name: 'Voir les autres aides' }).waitFor(),
});

/** A null answer skips its question. */
export const answerQuestions = async (page, answers) => {
  for (const answer of Object.values(answers)) {
    await answer?.();
    await pressButton(page, answer ? 'Continuer' : 'Passer');
  }
};

export const openResults = page => pressButton(page, 'Voir mes aides');
