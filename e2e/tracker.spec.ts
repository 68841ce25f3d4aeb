import {
  chooseOption,
  expect,
  getField,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  readSetting,
  readStore,
  test,
} from './support/app';
import { buildDeadline, buildProcedure, createProcedureStores } from './support/claims';
import { createProfileStores, TENANT } from './support/profiles';

const STORES = createProcedureStores(
  [buildProcedure('passport', 'Passeport')],
  [buildDeadline('passport', 'Prendre rendez-vous', '2027-02-01')]
);

const listTriggerTimes = async page =>
  ((await readSetting(page, 'scheduledNotifications')) ?? []).map(({ triggerTimeMs }) =>
    new Date(triggerTimeMs).toISOString()
  );

const createDeadline = async page => {
  await openTab(page, 'Démarches');
  await pressButton(page, 'Ajouter une démarche');
  await getField(page, 'Nom de la démarche').fill('Passeport');
  await pressButton(page, 'Créer la démarche');
  await pressButton(page, 'Ajouter une échéance');
  await getField(page, 'Action à faire').fill('Prendre rendez-vous');
  await getField(page, 'Date limite').fill('15/01/2027');
  await pressButton(page, 'Enregistrer');
};

test('acceptance 7: a deadline schedules its reminder, and deleting it cancels it', async ({
  page,
}) => {
  await openApp(page);

  await createDeadline(page);
  await expect.poll(() => listTriggerTimes(page)).toEqual(['2027-01-12T08:00:00.000Z']);
  await pressButton(page, /Prendre rendez-vous.*Rappel le 12 janvier/);
  await pressButton(page, 'Supprimer l’échéance');

  await expect.poll(() => listTriggerTimes(page)).toEqual([]);
});

test('without the permission, a deadline is saved and settings can be opened', async ({ page }) => {
  await openApp(page, { settings: { areNotificationsDenied: true } });

  await createDeadline(page);
  await pressButton(page, 'Activer les rappels');
  await pressButton(page, 'Ouvrir les réglages');

  expect(await readSetting(page, 'settingsOpened')).toBe(1);
  expect((await readStore(page, 'procedures')).deadlines).toHaveLength(1);
});

test('a benefit starts one procedure, which proposes its recurring deadline', async ({ page }) => {
  await openApp(page, { stores: createProfileStores(TENANT) });
  await openTab(page, 'Démarches');
  await pressButton(page, 'Voir mes aides');
  await pressButton(page, /^Prime d’activité/);

  await pressButton(page, 'Commencer la démarche');
  await pressButton(page, 'Indiquer la date');
  await getField(page, 'Date de votre demande').fill('08/01/2027');
  await pressButton(page, 'Ajouter l’échéance');
  await pressButton(page, 'Retour');
  await pressButton(page, 'Voir ma démarche');

  await expect(getVisibleText(page, /^Tous les 3 mois/)).toBeVisible();
  expect((await listTriggerTimes(page)).slice(0, 3)).toEqual([
    '2027-01-28T08:00:00.000Z',
    '2027-04-22T07:00:00.000Z',
    '2027-07-22T07:00:00.000Z',
  ]);
  expect((await readStore(page, 'procedures')).procedures).toHaveLength(1);
});

test('an abandoned procedure stays findable and stops reminding', async ({ page }) => {
  await openApp(page, { stores: STORES });
  await openTab(page, 'Démarches');
  await expect.poll(() => listTriggerTimes(page)).toHaveLength(1);

  await pressButton(page, 'Actions pour Passeport');
  await chooseOption(page, 'Abandonnée');
  await page.getByRole('tab', { name: 'Terminé' }).click();

  await expect(page.getByRole('button', { name: /Passeport.*Abandonnée/ })).toBeVisible();
  await expect.poll(() => listTriggerTimes(page)).toEqual([]);
});

test('a swipe reveals the deletion of a procedure', async ({ page }) => {
  await openApp(page, { stores: STORES });
  await openTab(page, 'Démarches');
  const row = await page.getByRole('button', { name: 'Actions pour Passeport' }).boundingBox();

  await page.mouse.move(row.x - 10, row.y);
  await page.mouse.down();
  await page.mouse.move(row.x - 250, row.y, { steps: 10 });
  await page.mouse.up();
  await getVisibleText(page, 'Supprimer').click();
  await pressButton(page.getByRole('dialog'), 'Supprimer');

  await expect(getVisibleText(page, 'Aucune démarche pour l’instant')).toBeVisible();
});

test('a launch from a notification opens its procedure', async ({ page }) => {
  await openApp(page, { stores: STORES, settings: { tappedProcedureId: 'passport' } });

  await expect(page.getByRole('heading', { name: 'Passeport' })).toBeVisible();
});
