import { pressButton, test, writeSetting } from '../support/app';
import {
  createFixturePdf,
  exportForm,
  openBenefitWithTemplate,
  pressFillButton,
} from '../support/forms';
import { inspectScreen } from '../support/inspectScreen';
import { CONTACT } from '../support/profiles';

test('screens: a filled form, an answer sheet and failed exports', async ({ page }) => {
  await openBenefitWithTemplate(page, await createFixturePdf(), {
    ...CONTACT,
    firstNames: 'Zoé 李',
  });
  await exportForm(page);
  await pressButton(page, 'Remplir ce formulaire');
  await page.getByText(/pas de copie vérifiée/).waitFor();
  await inspectScreen(page, 'form-outcomes');

  await writeSetting(page, 'isExportFailing', true);
  await pressFillButton(page);
  await page.getByRole('alert').waitFor();
  await inspectScreen(page, 'form-export-failed');

  await pressButton(page, 'Retour');
  await pressButton(page, /^Mon résumé en PDF/);
  await page.getByText(/Le résumé n’a pas pu être créé/).waitFor();
  await inspectScreen(page, 'summary-export-failed');
});
