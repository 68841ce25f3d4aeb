import { PDFDocument } from 'pdf-lib';

import { expect, openApp, pressButton, test } from './support/app';
import { captureSharedFile } from './support/forms';
import { CONTACT, createProfileStores, SINGLE_PARENT } from './support/profiles';
import { openResults } from './support/questionnaire';

/** The allowance for a web view that prints larger than Chromium. */
const PRINT_SCALE = 1.07;
const RECORD = { createdAt: '2027-01-01T09:00:00Z', updatedAt: '2027-01-01T09:00:00Z' };

const LARGE_HOUSEHOLD = {
  ...SINGLE_PARENT,
  ...CONTACT,
  addressLine: 'RÉSIDENCE LES GRANDS CHÊNES <B> & C, '.repeat(5),
  children: [2009, 2010, 2012, 2014, 2016, 2019, 2022, 2025].map(year => ({
    birthMonth: `${year}-06`,
    custody: 'full',
  })),
};

const TRACKER = {
  procedures: [
    {
      ...RECORD,
      id: 'school',
      title: 'Cantine',
      benefitCode: null,
      claimId: null,
      state: 'todo',
      steps: [],
      documents: [],
      notes: '',
      declinedTemplateIds: [],
    },
  ],
  deadlines: Array.from({ length: 30 }, (_, index) => ({
    ...RECORD,
    id: `deadline-${index}`,
    procedureId: 'school',
    label: `Payer la facture ${index + 1}`,
    dueDate: `2027-01-${String(index + 1).padStart(2, '0')}`,
    remindDaysBefore: 3,
    done: false,
    recurrence: null,
    sourceKey: null,
    stepId: null,
    isDateCustomized: false,
  })),
  checkedDocuments: { rsa: ['Relevé d’identité bancaire (RIB)'] },
};

test('follow-up: the summary of a large household fits on one page', async ({ page, context }) => {
  await openApp(page, { stores: { ...createProfileStores(LARGE_HOUSEHOLD), procedures: TRACKER } });
  await openResults(page);

  const html = await captureSharedFile(page, () => pressButton(page, /^Mon résumé en PDF/));
  const summaryPage = await context.newPage();
  await summaryPage.setContent(String(html));
  const path = test.info().outputPath('summary.pdf');
  const pdf = await summaryPage.pdf({ format: 'A4', scale: PRINT_SCALE, path });

  expect((await PDFDocument.load(pdf)).getPageCount()).toBe(1);
  const body = summaryPage.locator('body');
  await expect(body).toContainText('CHÊNES <B> & C');
  await expect(body).toContainText('8 enfants à charge');
  await expect(body).toContainText(/Aide au logement \(APL\)[\d\s]+€ par mois/);
  await expect(summaryPage.getByText('Relevé d’identité bancaire (RIB)')).toHaveCount(1);
  await expect(body).toContainText(/Faute de place, \d+ autres échéances/);
});
