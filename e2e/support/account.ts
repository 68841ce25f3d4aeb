import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';
import { pressButton } from './app';

export const generateEmail = () => `camille.${randomUUID().slice(0, 8)}@example.org`;

export const openAccount = page => pressButton(page, 'Mon compte');

export const readEmailedCode = async (page, email) => {
  const response = await page.request.get(`${API_URL}/dev/last-email`, { params: { to: email } });
  return /\d{6}/.exec(await response.text())[0];
};

/** Goes from the Account screen to its code step, and resolves to the emailed code. */
export const requestCode = async (page, email) => {
  await page.getByLabel('Adresse e-mail').fill(email);
  await pressButton(page, 'Recevoir un code');
  await page.getByLabel('Code à six chiffres').waitFor();
  return readEmailedCode(page, email);
};

export const submitCode = async (page, code) => {
  await page.getByLabel('Code à six chiffres').fill(code);
  await pressButton(page, 'Me connecter');
};

export const signIn = async (page, email) => {
  await submitCode(page, await requestCode(page, email));
  await page.getByRole('button', { name: 'Se déconnecter' }).waitFor();
};

/** On the Paywall. */
export const buyPass = async page => {
  await page.getByRole('radio', { name: /Pass 7 jours/ }).click();
  await pressButton(page, 'Continuer');
};

/** Opens a topic on the server as the page's installation, and resolves to the HTTP status. */
export const postTopic = async page => {
  const installationId = await page.waitForFunction(() =>
    localStorage.getItem('pecule.installationId')
  );
  const response = await page.request.post(`${API_URL}/assistant/topics`, {
    headers: { 'X-Installation-Id': await installationId.jsonValue() },
    data: { id: randomUUID(), sourceId: 'housing_aid' },
  });
  return response.status();
};

/** Uses the five free topics on the server, then restarts the app so that it knows. */
export const exhaustQuota = async page => {
  for (let index = 0; index < 5; index++) await postTopic(page);
  await page.reload();
};
