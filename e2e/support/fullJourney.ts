import { buyPass, generateEmail, openAccount, signIn } from './account';
import { getField, getVisibleText, openApp, openTab, pressButton } from './app';
import {
  askQuestion,
  choosePhoto,
  confirmPhoto,
  getQuestionInput,
  LETTER_PATH,
  waitForClassifier,
} from './assistant';
import { fillBankFeeForm, fillCddBonusForm, fillDepositForm } from './claims';
import { comparePayment, describeNotice } from './followUp';
import { captureSharedFile, pressFillButton } from './forms';
import { answerQuestions, fillBirthDate, listTenantAnswers, openResults } from './questionnaire';

const tickCheckbox = (page, name) => page.getByRole('checkbox', { name }).first().click();

const goBack = page => pressButton(page, 'Retour');

const exportLetter = page => captureSharedFile(page, () => pressButton(page, 'Exporter en PDF'));

const returnHome = async page => {
  await pressButton(page, 'Toutes mes démarches');
  await openTab(page, 'Accueil');
};

const completeQuestionnaire = async (page, values) => {
  await pressButton(page, 'Commencer');
  const answers = listTenantAnswers(page);
  await answerQuestions(page, {
    ...answers,
    birthDate: () => fillBirthDate(page, ...values.birthDate.split('/')),
    rent: () => answers.rent().then(() => getField(page, /loyer/).fill(values.rent)),
    postcode: () => getField(page, /code postal/).fill(values.postcode),
    income: () => getField(page, /revenu net/).fill(values.income),
    situations: () => tickCheckbox(page, /logement social/),
    receivedBenefits: () => tickCheckbox(page, /^Prime d’activité/),
  });
  await openResults(page);
};

const exportOfficialForm = async (page, values) => {
  await pressButton(page, /^Logement social/);
  await pressFillButton(page);
  await captureSharedFile(page, async () => {
    for (const [label, text] of [
      [/nom de naissance/, values.birthName],
      [/prénoms/, values.firstNames],
      [/adresse/, values.addressLine],
      [/ville/, values.city],
    ]) {
      await getField(page.getByRole('dialog'), label).fill(text);
      await pressButton(page.getByRole('dialog'), /^(Continuer|Enregistrer)$/);
    }
  });
  await goBack(page);
};

const runResultTools = async (page, values) => {
  await captureSharedFile(page, () => pressButton(page, /^Mon résumé en PDF/));
  await pressButton(page, /^Et si/);
  await page.getByLabel('Votre salaire net par mois').fill(values.simulatedWage);
  await page.getByRole('img', { name: /de salaire en plus/ }).waitFor();
  await goBack(page);

  await pressButton(page, /^Déjà perçue/);
  await pressButton(page, /^Prime d’activité/);
  await pressButton(page, /^Vérifier mon versement/);
  await comparePayment(page, values.paidAmount);
  await page.getByText(/de moins que l’estimation/).waitFor();
  await goBack(page);
  await goBack(page);
};

const trackBenefit = async (page, values) => {
  await pressButton(page, /^Aide au logement/);
  await pressButton(page, 'Commencer la démarche');
  await page.getByRole('checkbox').last().click();
  await getField(page, 'Notes').fill(values.notes);
  await pressButton(page, 'Ajouter une échéance');
  await getField(page, 'Action à faire').fill(values.deadlineLabel);
  await getField(page, 'Date limite').fill('15/01/2040');
  await pressButton(page, 'Enregistrer');
  await returnHome(page);
};

const writeClaims = async (page, values) => {
  await pressButton(page, 'Frais bancaires');
  await fillBankFeeForm(page);
  await goBack(page);
  await pressButton(page, 'Prime de fin de contrat');
  await fillCddBonusForm(page, 'Un contrat ordinaire');
  await goBack(page);

  await pressButton(page, 'Dépôt de garantie');
  await fillDepositForm(page);
  await pressButton(page, 'Préparer ma lettre');
  await getField(page, 'Nom du destinataire').fill(values.recipientName);
  await getField(page, 'Adresse du destinataire').fill('1 place Bellecour\n69002 Lyon');
  await getField(page, 'Texte de la lettre').fill(values.letterBody);
  await exportLetter(page);
  await pressButton(page, 'Suivre cette démarche');
  await returnHome(page);
};

const replyToAgency = async (page, values) => {
  await openTab(page, 'Assistant');
  await pressButton(page, /^Répondre à un organisme/);
  await describeNotice(page, /autre aide/, /^Je dois rembourser/, '5 janvier 2027');
  await pressButton(page, /^Payer en plusieurs fois/);
  await getField(page, 'Somme réclamée').fill(values.debtAmount);
  await getField(page, /^Mensualité/).fill('120');
  await getField(page, /^Numéro de dossier/).fill(values.caseReference);
  await getField(page, /^Adresse du destinataire/).fill('1 rue de la Caf\n69003 Lyon');
  await exportLetter(page);
  await pressButton(page, 'Voir ma démarche');
  await returnHome(page);
};

const askAssistant = async (page, values) => {
  await openTab(page, 'Assistant');
  await askQuestion(page, values.question);
  await page.getByRole('button', { name: /Lire la fiche/ }).waitFor();
  await goBack(page);

  await pressButton(page, 'Photo d’un courrier');
  await choosePhoto(page, LETTER_PATH);
  await confirmPhoto(page);
  await getVisibleText(page, /^Caf$/).waitFor({ timeout: 35_000 });
  await pressButton(page, 'Confirmer et suivre l’échéance');
  await goBack(page);
  await getQuestionInput(page).fill(values.questionDraft);
  await openTab(page, 'Accueil');
};

const signInAndBuyPass = async page => {
  await openAccount(page);
  await signIn(page, generateEmail());
  await pressButton(page, 'Voir les offres');
  await buyPass(page);
  await pressButton(page, 'Terminé');
  await goBack(page);
};

/** Uses every feature from a fresh install, typing `values`, and ends on the File tab. */
export const runFullJourney = async (page, values) => {
  await waitForClassifier(page);
  await openApp(page, { stores: { onboarding: { isCompleted: false } }, settings: { time: null } });
  await completeQuestionnaire(page, values);
  await exportOfficialForm(page, values);
  await runResultTools(page, values);
  await trackBenefit(page, values);
  await writeClaims(page, values);
  await replyToAgency(page, values);
  await askAssistant(page, values);
  // The daily question has the only radio buttons of Home.
  await page.getByRole('radio').first().click();
  await signInAndBuyPass(page);
  await openTab(page, 'Mon dossier');
  await tickCheckbox(page, /Verrouiller Pécule/);
};
