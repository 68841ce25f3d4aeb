import {
  expect,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  test,
  writeSetting,
} from '../support/app';
import {
  askQuestion,
  choosePhoto,
  confirmPhoto,
  DEPOSIT_QUESTION,
  LETTER_PATH,
  openAssistant,
  UNRELATED_QUESTION,
  VAGUE_QUESTION,
} from '../support/assistant';
import { inspectScreen } from '../support/inspectScreen';

const LETTER = { sender: 'caf', amount: 1284.6, deadline: '2027-02-05', isSuspectedScam: false };
const SCAM = { sender: null, amount: null, deadline: null, isSuspectedScam: true };

const stubReply = (page, json, status = 200) =>
  page.route('**/assistant/**', route => route.fulfill({ status, json }));

const inspectAfterText = async (page, text, name) => {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await inspectScreen(page, name);
};

test('assistant conversation', async ({ page }) => {
  await openAssistant(page);
  await inspectScreen(page, 'assistant-empty');
  await askQuestion(page, UNRELATED_QUESTION);
  await inspectAfterText(page, 'Aucune fiche vérifiée', 'assistant-no-sheet');
  await pressButton(page, 'Retour');
  await askQuestion(page, VAGUE_QUESTION);
  await inspectAfterText(page, 'Quel sujet correspond', 'assistant-candidates');
  await pressButton(page, 'Retour');
  await askQuestion(page, DEPOSIT_QUESTION);
  await inspectAfterText(page, /^Source$/, 'assistant-answer');
  await stubReply(page, { code: 'new_topic_required' }, 409);
  await askQuestion(page, 'Qui a droit au RSA ?');
  await inspectAfterText(page, 'un autre sujet', 'assistant-other-topic');
  await pressButton(page, 'Supprimer ce sujet');
  await inspectScreen(page, 'assistant-delete-topic');
  await pressButton(page, 'Annuler');
  await pressButton(page, 'Retour');
  await page.route('**/assistant/**', route => route.abort());
  await askQuestion(page, DEPOSIT_QUESTION);
  await inspectAfterText(page, 'Connexion nécessaire', 'assistant-topics-offline');
  await stubReply(page, { code: 'quota_exceeded' }, 402);
  await pressButton(page, 'Réessayer');
  await pressButton(page, 'Fermer');
  await inspectAfterText(page, 'Vos sujets gratuits reviennent', 'assistant-cap');
});

test('assistant dictation', async ({ page }) => {
  await openAssistant(page, { settings: { speechAvailability: 'denied' } });
  await pressButton(page, 'Dicter');
  await inspectAfterText(page, 'Le micro n’est pas autorisé', 'dictation-denied');
  await pressButton(page, 'Écrire ma question');
  await writeSetting(page, 'speechAvailability', 'model_missing');
  await pressButton(page, 'Dicter');
  await inspectAfterText(page, 'Installer la dictée', 'dictation-model-missing');
  await pressButton(page, 'Télécharger le français');
  await pressButton(page, 'Dicter');
  await inspectAfterText(page, 'Le micro est ouvert', 'dictation-listening');
});

test('assistant photo', async ({ page }) => {
  await openAssistant(page, { settings: { time: '2027-01-10T10:00:00+01:00' } });
  await pressButton(page, /^Photo/);
  await choosePhoto(page, { name: 'letter.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('x') });
  await inspectAfterText(page, 'n’a pas pu être ouverte', 'photo-source-error');
  await choosePhoto(page, LETTER_PATH);
  await inspectAfterText(page, 'Envoyer cette photo', 'photo-preview');
  await stubReply(page, {
    text: 'Un trop-perçu est une somme versée à tort. Vous avez **2 mois** pour le contester.',
    sourceIds: ['benefit_overpayment'],
    letter: LETTER,
  });
  await confirmPhoto(page);
  await inspectAfterText(page, 'Ce que nous avons lu', 'photo-reply');
  await pressButton(page, 'Corriger');
  await inspectScreen(page, 'photo-correction');
  await pressButton(page, 'Enregistrer');
  await pressButton(page, 'Retour');
  await stubReply(page, {
    text: 'Ne cliquez sur aucun lien et ne donnez aucun code.',
    sourceIds: ['scam_messages'],
    letter: SCAM,
  });
  await pressButton(page, /^Photo/);
  await choosePhoto(page, LETTER_PATH);
  await confirmPhoto(page);
  await inspectAfterText(page, 'ressemble à une arnaque', 'photo-scam');
});

test('daily question and fact sheets, offline', async ({ page, context }) => {
  await openApp(page);
  await page.getByRole('radio').first().click();
  await context.setOffline(true);
  await inspectAfterText(page, /^La réponse/, 'daily-question-answered');
  await openTab(page, 'Assistant');
  await pressButton(page, /Fiches pratiques/);
  await inspectScreen(page, 'sheet-list');
  await page.getByRole('textbox', { name: 'Chercher une fiche' }).fill('xylophone');
  await inspectAfterText(page, 'Aucune fiche trouvée', 'sheet-search-empty');
  await page.getByRole('textbox', { name: 'Chercher une fiche' }).fill('depot de garantie');
  await inspectAfterText(page, /fiches trouvées/, 'sheet-search');
  await pressButton(page, /Récupérer son dépôt/);
  await inspectAfterText(page, 'D’après les sources officielles', 'fact-sheet');
});
