import {
  buyPass,
  exhaustQuota,
  generateEmail,
  openAccount,
  requestCode,
  submitCode,
} from '../support/account';
import { API_REQUESTS, API_URL } from '../support/addresses';
import { expect, getVisibleText, openApp, pressButton, test, writeSetting } from '../support/app';
import { inspectScreen } from '../support/inspectScreen';

const inspectWhenShown = async (page, text, name) => {
  await expect(getVisibleText(page, text)).toBeVisible();
  await inspectScreen(page, name);
};

test('account screens', async ({ page }) => {
  const email = generateEmail();
  await openApp(page, { settings: { time: null } });
  await openAccount(page);
  await inspectWhenShown(page, 'Formule gratuite', 'account-signed-out');

  await page.route(API_REQUESTS, route => route.abort());
  await page.getByLabel('Adresse e-mail').fill(email);
  await pressButton(page, 'Recevoir un code');
  await inspectWhenShown(page, 'Connexion nécessaire', 'account-offline');
  await page.unroute(API_REQUESTS);

  const code = await requestCode(page, email);
  await submitCode(page, code === '000000' ? '111111' : '000000');
  await inspectWhenShown(page, 'Code incorrect ou expiré', 'account-code');

  await submitCode(page, code);
  await expect(getVisibleText(page, 'Se déconnecter')).toBeVisible();
  await pressButton(page, 'Restaurer mes achats');
  await inspectWhenShown(page, 'Aucun achat à restaurer', 'account-signed-in');

  await pressButton(page, 'Supprimer mon compte');
  await inspectWhenShown(page, 'Supprimer définitivement', 'account-deletion');
  await pressButton(page, 'Supprimer définitivement');
  await expect(page.getByLabel('Adresse e-mail')).toBeVisible();

  await page.goto(`${API_URL}/account/delete`);
  await inspectWhenShown(page, 'Recevoir un code', 'account-deletion-web');
});

test('paywall screens', async ({ page }) => {
  await openApp(page, { settings: { time: null, billing: 'no_offers' } });
  await exhaustQuota(page);
  await openAccount(page);
  await pressButton(page, 'Voir les offres');
  await inspectWhenShown(page, 'pas encore disponibles', 'paywall-unavailable');

  await pressButton(page, 'Fermer');
  await writeSetting(page, 'billing', 'normal');
  await pressButton(page, 'Voir les offres');
  await inspectWhenShown(page, 'Sans renouvellement', 'paywall-offers');

  await page.route(API_REQUESTS, route => route.abort());
  await buyPass(page);
  await inspectWhenShown(page, 'Connexion nécessaire', 'paywall-offline');
  await page.unroute(API_REQUESTS);

  await pressButton(page, 'Réessayer');
  await inspectWhenShown(page, 'Votre assistant est illimité', 'paywall-active');
});
