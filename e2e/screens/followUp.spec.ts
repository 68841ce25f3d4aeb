import { openApp, pressButton, test } from '../support/app';
import {
  comparePayment,
  describeNotice,
  openAgencyReply,
  openPaymentCheck,
  openWhatIf,
  reopenAt,
  YOUNG_ADULT,
} from '../support/followUp';
import { inspectScreen } from '../support/inspectScreen';
import { createProfileStores, SINGLE_PARENT } from '../support/profiles';

test('screens: what-if', async ({ page }) => {
  await openWhatIf(page, SINGLE_PARENT);
  await page.getByLabel('Votre salaire net par mois').fill('1450');
  await page.getByRole('img', { name: /^550/ }).locator('circle').first().waitFor();
  await inspectScreen(page, 'what-if');

  await pressButton(page, /^Changer le loyer/);
  await pressButton(page, /^En couple/);
  await page.getByRole('radio', { name: 'Oui' }).click();
  await pressButton(page, 'Simuler');
  await inspectScreen(page, 'what-if-question');

  await pressButton(page.getByRole('dialog'), 'Fermer');
  await inspectScreen(page, 'what-if-missing-answer');
});

test('screens: new rights', async ({ page }) => {
  await openApp(page, { stores: createProfileStores(YOUNG_ADULT) });
  await page.getByText('Vos droits à venir').waitFor();
  await inspectScreen(page, 'home-upcoming-rights');

  await reopenAt(page, '2027-07-10T10:00:00+02:00');
  await page.getByText('Ce qui a changé').waitFor();
  await inspectScreen(page, 'home-rights-updates');
});

test('screens: payment check', async ({ page }) => {
  await openPaymentCheck(page);
  await comparePayment(page, '');
  await inspectScreen(page, 'payment-check-error');

  await comparePayment(page, '420');
  await inspectScreen(page, 'payment-check-overpaid');
});

test('screens: agency reply', async ({ page }) => {
  await openAgencyReply(page);
  await pressButton(page, 'Voir mes délais');
  await inspectScreen(page, 'agency-questions');

  await describeNotice(page, /autre aide/, /^Je dois rembourser/, '15/12/2026');
  await inspectScreen(page, 'agency-deadlines');

  await pressButton(page, /^Payer en plusieurs fois/);
  await page.getByLabel('Somme réclamée').fill('1250,50');
  await page.getByLabel(/^Mensualité/).fill('50');
  await inspectScreen(page, 'agency-letter');

  await pressButton(page, 'Voir ma démarche');
  await inspectScreen(page, 'agency-procedure');
});
