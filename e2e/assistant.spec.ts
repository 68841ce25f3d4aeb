import { randomUUID } from 'node:crypto';

import { API_URL } from './support/addresses';
import { expect, getVisibleText, openTab, pressButton, readSetting, test } from './support/app';
import {
  askQuestion,
  choosePhoto,
  confirmPhoto,
  DEPOSIT_QUESTION,
  getQuestionInput,
  LETTER_PATH,
  openAssistant,
  recordAssistantRequests,
  UNRELATED_QUESTION,
  VAGUE_QUESTION,
} from './support/assistant';
import { createProfileStores, TENANT } from './support/profiles';

const getSourceLinks = page => page.getByRole('button', { name: /Lire la fiche/ });

const consumeTopics = async (page, topicCount) => {
  const installationId = await page
    .waitForFunction(() => localStorage.getItem('pecule.installationId'))
    .then(handle => handle.jsonValue());
  for (let index = 0; index < topicCount; index++) {
    const response = await page.request.post(`${API_URL}/assistant/topics`, {
      headers: { 'X-Installation-Id': installationId },
      data: { id: randomUUID(), sourceId: 'rsa' },
    });
    expect(response.status()).toBe(201);
  }
};

test('acceptance 8: a sixth topic opens the Paywall and sends no request', async ({ page }) => {
  await openAssistant(page);
  await consumeTopics(page, 5);
  await page.reload();
  await openTab(page, 'Assistant');
  await expect(getVisibleText(page, '0 sujet sur 5 restant ce mois-ci')).toBeVisible();
  const requests = recordAssistantRequests(page);

  await askQuestion(page, DEPOSIT_QUESTION);

  await expect(page.getByRole('button', { name: 'Restaurer mes achats' })).toBeVisible();
  expect(requests).toEqual([]);
});

test('acceptance 10: offline, the assistant asks for a connection and the rest opens', async ({
  page,
  context,
}) => {
  await openAssistant(page, { stores: createProfileStores(TENANT) });
  await context.setOffline(true);

  await askQuestion(page, DEPOSIT_QUESTION);

  await expect(getVisibleText(page, 'Connexion nécessaire')).toBeVisible();
  await expect(getQuestionInput(page)).toHaveValue(DEPOSIT_QUESTION);
  await openTab(page, 'Démarches');
  await expect(getVisibleText(page, 'Aucune démarche pour l’instant')).toBeVisible();
  await pressButton(page, 'Voir mes aides');
  await expect(page.getByRole('button', { name: /Aide au logement/ }).first()).toBeVisible();
});

test('a typed question and its follow-up consume one topic', async ({ page }) => {
  await openAssistant(page);

  await askQuestion(page, DEPOSIT_QUESTION);
  await expect(getSourceLinks(page)).toHaveText([/Récupérer son dépôt/]);
  await askQuestion(page, 'et dans quel délai ?');
  await expect(getSourceLinks(page)).toHaveCount(2);
  await page.reload();
  await openTab(page, 'Assistant');

  await expect(getVisibleText(page, '4 sujets sur 5 restants ce mois-ci')).toBeVisible();
  await pressButton(page, /Récupérer son dépôt/);
  await getSourceLinks(page).first().click();
  await expect(getVisibleText(page, /D’après les sources officielles du/)).toBeVisible();
});

test('a refusal and candidates are free until the user chooses a sheet', async ({ page }) => {
  await openAssistant(page);

  await askQuestion(page, UNRELATED_QUESTION);
  await expect(getVisibleText(page, 'Aucune fiche vérifiée ne traite ce sujet')).toBeVisible();
  await askQuestion(page, VAGUE_QUESTION);
  const candidates = page.getByRole('group', { name: /Quel sujet/ }).getByRole('button');
  await expect(candidates.first()).toBeVisible();
  await expect(getVisibleText(page, '5 sujets sur 5 restants').last()).toBeVisible();
  await candidates.first().click();

  await expect(getVisibleText(page, /^Source$/)).toBeVisible();
  await pressButton(page, 'Retour');
  await expect(getVisibleText(page, '4 sujets sur 5 restants ce mois-ci')).toBeVisible();
});

test('a photo is sent after confirmation, and its deadline reaches the tracker', async ({
  page,
}) => {
  await openAssistant(page);
  const requests = recordAssistantRequests(page);

  await pressButton(page, 'Photo d’un courrier');
  await choosePhoto(page, LETTER_PATH);
  await expect(page.getByRole('dialog', { name: /Envoyer cette photo/ })).toBeVisible();
  expect(requests).toEqual([]);
  await confirmPhoto(page);

  await expect(getVisibleText(page, /^Caf$/)).toBeVisible({ timeout: 35_000 });
  expect(await readSetting(page, 'photosDeleted')).toBe(1);
  await pressButton(page, 'Confirmer et suivre l’échéance');
  await pressButton(page, 'Voir ma démarche');
  await expect(page.getByRole('heading', { name: /Courrier de la Caf/ })).toBeVisible();
  await expect(getVisibleText(page, 'Date limite du courrier').first()).toBeVisible();
});

test('a retry after a lost response is counted once, even after a restart', async ({ page }) => {
  await openAssistant(page);
  await consumeTopics(page, 4);
  await page.route('**/assistant/topics', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await askQuestion(page, DEPOSIT_QUESTION);
  await expect(getVisibleText(page, 'Connexion nécessaire')).toBeVisible();
  await page.reload();
  await openTab(page, 'Assistant');
  await expect(getVisibleText(page, '0 sujet sur 5 restant ce mois-ci')).toBeVisible();

  await pressButton(page, 'Envoyer la question');

  await expect(getSourceLinks(page)).toHaveText([/Récupérer son dépôt/]);
});
