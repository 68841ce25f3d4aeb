import { openApp, openTab, pressButton, writeSetting } from './app';
import { CONTACT, createProfileStores, TENANT } from './profiles';
import { openResults } from './questionnaire';

/** Turns 25 on 20 March 2027. */
export const YOUNG_ADULT = {
  ...TENANT,
  birthDate: '2002-03-20',
  employment: 'inactive',
  monthlyNetIncome: 0,
};

export const openWhatIf = async (page, profile) => {
  await openApp(page, { stores: createProfileStores(profile) });
  await openResults(page);
  await pressButton(page, /^Et si/);
};

export const openPaymentCheck = async page => {
  const profile = { ...TENANT, receivedBenefits: ['activity_bonus'] };
  await openApp(page, { stores: createProfileStores(profile) });
  await openResults(page);
  await pressButton(page, /^Déjà perçue/);
  await pressButton(page, /^Prime d’activité/);
  await pressButton(page, /^Vérifier mon versement/);
};

export const comparePayment = async (page, amount) => {
  await page.getByLabel(/^Montant reçu/).fill(amount);
  await pressButton(page, 'Comparer');
};

export const openAgencyReply = async page => {
  await openApp(page, { stores: createProfileStores({ ...TENANT, ...CONTACT }) });
  await openTab(page, 'Assistant');
  await pressButton(page, /^Répondre à un organisme/);
};

export const describeNotice = async (page, regime, kind, receivedDate) => {
  await page.getByRole('radio', { name: regime }).click();
  await page.getByRole('radio', { name: kind }).click();
  await page.getByRole('textbox', { name: /^Quand/ }).fill(receivedDate);
  await pressButton(page, 'Voir mes délais');
};

export const reopenAt = async (page, time) => {
  await writeSetting(page, 'time', time);
  await page.reload();
};
