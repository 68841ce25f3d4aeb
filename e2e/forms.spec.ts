import { readFieldValues } from '../frontend/scripts/forms/readFormText';
import { expect, pressButton, test, writeSetting } from './support/app';
import {
  captureSharedFile,
  createFixturePdf,
  disconnectTemplate,
  exportForm,
  openBenefitWithTemplate,
  pressFillButton,
  serveTemplate,
} from './support/forms';
import { CONTACT } from './support/profiles';

test('acceptance 5: the official form opens with the name and address filled', async ({ page }) => {
  await openBenefitWithTemplate(page, await createFixturePdf(), { ...CONTACT, city: null });

  await pressFillButton(page);
  await page.getByRole('textbox').fill('Lyon');
  const pdf = await captureSharedFile(page, () => pressButton(page, 'Enregistrer'));

  expect(await readFieldValues(pdf)).toMatchObject({
    '2. Nom de naissance': 'Nguyễn-Łukasz d’Œuf',
    '2. Prenom(s)': 'Zoé',
    '2. Adresse du logement Numéro': '12',
    '2. Adresse du logement Voie': 'rue des Lilas',
    '2. Adresse du logement Code postal': '69007',
    '2. Adresse du logement Commune': 'Lyon',
  });
  await expect(page.getByText('Loyer actuel, charges comprises')).toBeVisible();
});

test('a failed export can be repeated offline, from the cached form', async ({ page }) => {
  await openBenefitWithTemplate(page, await createFixturePdf(), CONTACT);
  await writeSetting(page, 'isExportFailing', true);
  await pressFillButton(page);
  await expect(page.getByRole('alert')).toContainText('Vos réponses sont conservées');

  await writeSetting(page, 'isExportFailing', false);
  await disconnectTemplate(page);
  const pdf = await captureSharedFile(page, () => pressButton(page, 'Réessayer'));

  expect(await readFieldValues(pdf)).toMatchObject({ '2. Prenom(s)': 'Zoé' });
});

test('a wrong hash, then a corrupt form, each give the answer sheet', async ({ page }) => {
  const corruptPdf = (await createFixturePdf()).slice(0, 600);
  const addressLine = '12 rue <script>alert(1)</script> & fils';
  await openBenefitWithTemplate(page, corruptPdf, { ...CONTACT, addressLine });

  for (const servedPdf of [await createFixturePdf(), corruptPdf]) {
    await serveTemplate(page, servedPdf);
    const html = String(await exportForm(page));

    expect(html).toContain('Cette fiche n’est pas le formulaire officiel');
    expect(html).toContain('rue &lt;script&gt;alert(1)&lt;/script&gt; &amp; fils');
    await expect(page.getByText(/Notre copie du formulaire est illisible/)).toBeVisible();
  }
});
