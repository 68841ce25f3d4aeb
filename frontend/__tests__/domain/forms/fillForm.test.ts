import { PDFDocument } from 'pdf-lib';

import { readFieldValues, readVisibleText } from '../../../scripts/forms/readFormText';
import { fillForm } from '../../../src/domain/forms/fillForm';
import { createTemplatePdf, readFontBytes } from '../../support/formFixtures';

const fontBytes = readFontBytes();

const fillAnswer = async (fields, entry, text, kind = 'text') => {
  const answer = {
    kind,
    text,
    entry: { label: 'Case', layout: 'field', fieldNames: Object.keys(fields), ...entry },
  };
  const plan = { answers: [answer], blankFields: [] };
  const filledForm = await fillForm(await createTemplatePdf(fields), fontBytes, plan);
  return { ...filledForm, values: await readFieldValues(filledForm.bytes) };
};

it('stores and draws text outside WinAnsi, and markup as text', async () => {
  const text = "Zoé Nguyễn-Łukasz d'Œuf Yıldız (<script>) & \\ 1\u202f250";

  const { values, bytes } = await fillAnswer({ name: {} }, {}, text);

  expect(values.name).toBe(text);
  expect(readVisibleText(bytes)).toContain("Zoé Nguyễn-Łukasz d'Œuf Yıldız (<script>) & \\ 1");
});

it.each([
  ['date', '14/05/1996', 8, '14051996'],
  ['amount', '550', 5, '  550'],
])('writes a %s in a comb field', async (kind, text, maxLength, expectedValue) => {
  const { values } = await fillAnswer({ comb: { maxLength, isComb: true } }, {}, text, kind);

  expect(values.comb).toBe(expectedValue);
});

it('spreads a date over fields of several characters', async () => {
  const entry = { layout: 'cells', cellLengths: [2, 2, 4] };

  const { values } = await fillAnswer(
    { day: {}, month: {}, year: {} },
    entry,
    '14/05/1996',
    'date'
  );

  expect(values).toEqual({ day: '14', month: '05', year: '1996' });
});

it('draws a long address whole at its coordinates', async () => {
  const text = `${'Résidence des Grands Chênes '.repeat(5)}69007 Lyon`;
  const entry = { layout: 'position', page: 1, x: 34, y: 625, width: 530 };

  const { bytes } = await fillAnswer({}, entry, text);

  expect(readVisibleText(bytes)).toContain(text);
});

it.each([
  ['exceeds maxLength', { box: { maxLength: 4 } }, {}, 'Lilas', 'too_long'],
  [
    'is too wide for one of its fields',
    { box: {}, narrow: { width: 20 } },
    {},
    'Montmorency',
    'too_long',
  ],
  ['has more characters than cells', { box: {}, next: {} }, { layout: 'cells' }, '123', 'too_long'],
  ['has a character that the font lacks', { box: {} }, {}, 'Li 李', 'unsupported_character'],
  [
    'names an absent field',
    { box: {} },
    { fieldNames: ['box', 'absent'] },
    'Roux',
    'unmatched_field',
  ],
  ['names an absent page', { box: {} }, { layout: 'position', page: 2 }, 'Roux', 'unmatched_field'],
])('leaves blank and lists an answer that %s', async (_, fields, entry, text, reason) => {
  const { values, blankFields } = await fillAnswer(fields, entry, text);

  expect(values.box).toBe('');
  expect(blankFields).toEqual([{ label: 'Case', reason, text }]);
});

it('clears a preset dropdown', async () => {
  const templateBytes = await createTemplatePdf({}, (form, page) => {
    const dropdown = form.createDropdown('sex');
    dropdown.addOptions(['Masculin', 'Féminin']);
    dropdown.select('Masculin');
    dropdown.addToPage(page);
  });

  const { bytes } = await fillForm(templateBytes, fontBytes, { answers: [], blankFields: [] });

  expect((await PDFDocument.load(bytes)).getForm().getDropdown('sex').getSelected()).toEqual([]);
  expect(readVisibleText(bytes)).not.toContain('Masculin');
});
