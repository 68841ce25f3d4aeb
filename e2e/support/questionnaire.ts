import { chooseOption, getField, pressButton } from './app';

export const fillBirthDate = async (page, day, month, year) => {
  await getField(page, 'Jour').fill(day);
  await getField(page, 'Mois').fill(month);
  await getField(page, 'Année').fill(year);
};

/** One function per question screen of a single, employed tenant. */
export const listTenantAnswers = page => ({
  birthDate: () => fillBirthDate(page, '14', '5', '1996'),
  residence: () => chooseOption(page, 'Nationalité française'),
  partner: () => chooseOption(page, 'Non'),
  children: () => chooseOption(page, 'Non'),
  housing: () => chooseOption(page, 'Locataire'),
  rent: async () => {
    await chooseOption(page, 'Non');
    await getField(page, /loyer/).fill('550');
  },
  postcode: () => getField(page, /code postal/).fill('69007'),
  employment: () => chooseOption(page, 'Salarié en CDI'),
  income: () => getField(page, /revenu net/).fill('1 100 €'),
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
