import { readFile } from 'node:fs/promises';

import { PDFDocument } from 'pdf-lib';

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
  writeSetting,
} from './support/app';
import {
  createClaimStores,
  DEPOSIT_CLAIM,
  fillBankFeeForm,
  fillCddBonusForm,
  fillDepositForm,
  openSavedLetter,
} from './support/claims';
import { CONTACT, createProfileStores, TENANT } from './support/profiles';

const STORES = {
  ...createProfileStores({ ...TENANT, ...CONTACT }),
  ...createClaimStores(DEPOSIT_CLAIM),
};

const exportLetter = async page => {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Exporter en PDF');
  return readFile(await (await download).path(), 'utf8');
};

test('acceptance 6: a deposit three months late is claimed for 920 €', async ({
  page,
  context,
}) => {
  await openApp(page);
  await pressButton(page, 'Dépôt de garantie');
  await context.setOffline(true);

  await fillDepositForm(page);
  await expect(getVisibleText(page, /^920,00\s€$/).first()).toBeInViewport();
  await pressButton(page, 'Préparer ma lettre');

  await expect(getField(page, 'Texte de la lettre')).toHaveValue(/me verser 920,00\s€/);
});

test('an impossible date gets an error on its field, and survives a restart', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Dépôt de garantie');

  await fillDepositForm(page, '31/06/2026');
  await expect(getVisibleText(page, 'Cette date n’existe pas')).toBeInViewport();
  await page.reload();
  await pressButton(page, 'Dépôt de garantie');

  await expect(getField(page, 'Date de remise des clés')).toHaveValue('31/06/2026');
});

test('bank fees of several kinds add up', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Frais bancaires');

  await fillBankFeeForm(page);

  await expect(getVisibleText(page, /^50,01\s€$/).first()).toBeInViewport();
});

test('an excluded contract has no letter, until the exclusion is removed', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Prime de fin de contrat');

  await fillCddBonusForm(page, 'entièrement pendant les vacances');
  await expect(getVisibleText(page, 'Rien à réclamer')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Préparer ma lettre' })).toBeHidden();
  await chooseOption(page, 'Un contrat ordinaire');

  await expect(getVisibleText(page, /^900,00\s€$/).first()).toBeVisible();
});

test('a letter asks for its sender, then exports on one page with markup as text', async ({
  page,
  context,
}) => {
  await openApp(page, { stores: createClaimStores(DEPOSIT_CLAIM) });
  await openSavedLetter(page);
  await getField(page, 'Nom du destinataire').fill('<b>Dupont & fils</b>');

  await pressButton(page, 'Exporter en PDF');
  await pressButton(page, 'Vos coordonnées');
  const answers = {
    Prénoms: 'Zoé',
    'Nom de naissance': 'Martin',
    Adresse: '3 rue Neuve',
    'Code postal': '69007',
    Ville: 'Lyon',
  };
  for (const [label, text] of Object.entries(answers)) {
    await getField(page.getByRole('dialog'), label).fill(text);
  }
  await pressButton(page, 'Enregistrer');
  const letterPage = await context.newPage();
  await letterPage.setContent(await exportLetter(page));

  await expect(letterPage.getByText('<b>Dupont & fils</b>')).toBeVisible();
  const pdf = await PDFDocument.load(await letterPage.pdf({ preferCSSPageSize: true }));
  expect(pdf.getPageCount()).toBe(1);
});

test('an edited letter is kept when its amount changes', async ({ page }) => {
  await openApp(page, { stores: STORES });
  await openSavedLetter(page);
  await getField(page, 'Texte de la lettre').fill('Rendez-moi mes 920 €.');

  await writeSetting(page, 'time', '2027-01-11T10:00:00+01:00');
  await page.reload();
  await openSavedLetter(page);
  await pressButton(page, 'Exporter en PDF');
  await expect(getVisibleText(page, 'Le calcul a changé')).toBeInViewport();
  await pressButton(page, 'Garder mon texte');

  expect(await exportLetter(page)).toContain('Rendez-moi mes 920 €.');
});

test('a tracked claim prepares a reminder with the amount brought up to date', async ({ page }) => {
  await openApp(page, { stores: STORES });
  await openSavedLetter(page);
  await pressButton(page, 'Suivre cette démarche');
  await pressButton(page, 'J’ai envoyé la lettre');
  await pressButton(page, 'Enregistrer');

  await writeSetting(page, 'time', '2027-01-25T10:00:00+01:00');
  await page.reload();
  await pressButton(page, /Envoyer une relance.*Aujourd’hui/);
  await pressButton(page, 'Préparer la relance');

  await expect(getField(page, 'Texte de la lettre')).toHaveValue(
    /mise en demeure du 10 janvier 2027.*me verser 980,00\s€/s
  );
});

test('acceptance 11: deleting all data empties the stores and cancels reminders', async ({
  page,
}) => {
  await openApp(page, { stores: STORES });
  await openSavedLetter(page);
  await pressButton(page, 'Suivre cette démarche');
  await expect.poll(() => readSetting(page, 'scheduledNotifications')).toHaveLength(5);
  await pressButton(page, 'Toutes mes démarches');

  await openTab(page, 'Mon dossier');
  await pressButton(page, 'Supprimer toutes mes données');
  await pressButton(page, 'Tout supprimer');

  await expect.poll(() => readSetting(page, 'generatedFilesDeleted')).toBe(1);
  await expect.poll(() => readSetting(page, 'scheduledNotifications')).toEqual([]);
  expect(await readStore(page, 'claims')).toEqual({ claims: [], drafts: {} });
  expect(await readStore(page, 'procedures')).toMatchObject({ procedures: [], deadlines: [] });
  expect((await readStore(page, 'profile')).profile).toMatchObject({
    birthName: null,
    monthlyRent: null,
  });
});
