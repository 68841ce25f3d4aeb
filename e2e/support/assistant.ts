import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { API_URL } from './addresses';
import { openApp, openTab, pressButton } from './app';

export const LETTER_PATH = path.resolve(
  __dirname,
  '../../backend/tests/assistant/data/caf_overpayment.jpg'
);
export const DEPOSIT_QUESTION = 'Comment récupérer mon dépôt de garantie ?';
export const VAGUE_QUESTION = 'aide pour mon enfant';
export const UNRELATED_QUESTION = 'Quelle est la recette de la tarte aux pommes ?';

/** A server that has just started may still be training its classifier. */
export const waitForClassifier = page =>
  page.request.post(`${API_URL}/assistant/topics`, {
    headers: { 'X-Installation-Id': randomUUID() },
    data: { id: randomUUID(), text: UNRELATED_QUESTION },
    timeout: 60_000,
  });

/** The server counts topics by its own month, so the app runs on the real clock. */
export const openAssistant = async (page, { stores = {}, settings = {} } = {}) => {
  await waitForClassifier(page);
  await openApp(page, { stores, settings: { time: null, ...settings } });
  await openTab(page, 'Assistant');
};

export const getQuestionInput = page => page.getByRole('textbox', { name: 'Votre question' });

export const askQuestion = async (page, text) => {
  await getQuestionInput(page).fill(text);
  await pressButton(page, 'Envoyer la question');
};

export const choosePhoto = async (page, file) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choisir dans mes photos');
  await (await fileChooser).setFiles(file);
};

export const confirmPhoto = page =>
  page.getByRole('button', { name: 'Envoyer', exact: true }).click();

/** Returns a list that receives each later POST to the assistant. */
export const recordAssistantRequests = page => {
  const requests = [];
  page.on('request', request => {
    if (request.method() === 'POST' && request.url().includes('/assistant/'))
      requests.push(request);
  });
  return requests;
};
