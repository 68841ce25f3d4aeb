import { getField, openApp, openTab, pressButton, test } from '../support/app';
import { buildDeadline, buildProcedure, createProcedureStores } from '../support/claims';
import { inspectScreen } from '../support/inspectScreen';
import { createProfileStores, TENANT } from '../support/profiles';

const STORES = createProcedureStores(
  [
    buildProcedure('housing', 'Aide au logement (APL)'),
    buildProcedure('health', 'Complémentaire santé solidaire (C2S)'),
    buildProcedure('passport', 'Passeport'),
    buildProcedure('grant', 'Bourse de collège', { state: 'abandoned' }),
  ],
  [
    buildDeadline('housing', 'Envoyer l’attestation de loyer', '2027-01-15'),
    buildDeadline('health', 'Renouveler mes droits', '2027-01-08'),
  ]
);

test('tracker list', async ({ page }) => {
  await openApp(page, { stores: STORES, settings: { areNotificationsDenied: true } });
  await openTab(page, 'Démarches');
  await inspectScreen(page, 'tracker-list');

  await pressButton(page, 'Actions pour Passeport');
  await inspectScreen(page, 'tracker-menu');
});

test('procedure of a benefit', async ({ page }) => {
  await openApp(page, { stores: createProfileStores(TENANT) });
  await openTab(page, 'Démarches');
  await inspectScreen(page, 'tracker-empty');

  await pressButton(page, 'Voir mes aides');
  await pressButton(page, /^Prime d’activité/);
  await pressButton(page, 'Commencer la démarche');
  await inspectScreen(page, 'procedure-benefit');

  await pressButton(page, 'Ajouter une échéance');
  await getField(page, 'Date limite').fill('31/06/2027');
  await pressButton(page, 'Enregistrer');
  await inspectScreen(page, 'procedure-deadline-errors');
});
