import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { PDFDocument } from 'pdf-lib';

export const readFontBytes = () =>
  new Uint8Array(
    readFileSync(require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'))
  );

export const computeSha256 = bytes => createHash('sha256').update(bytes).digest('hex');

/** Generates a one-page blank form. `fields` maps each text field's name to its options. */
export const createTemplatePdf = async (fields, addOtherFields = () => {}) => {
  const document = await PDFDocument.create();
  const page = document.addPage();
  const form = document.getForm();

  Object.entries(fields).forEach(([name, { width = 400, maxLength, isComb }], index) => {
    const field = form.createTextField(name);
    field.setMaxLength(maxLength);
    if (isComb) field.enableCombing();
    field.addToPage(page, { x: 40, y: 780 - 24 * index, width, height: 16 });
  });
  addOtherFields(form, page);
  return document.save();
};

/** Generates a blank form with every field that `template` writes. */
export const createPdfForTemplate = template =>
  createTemplatePdf(
    Object.fromEntries(
      template.fields.flatMap(entry => entry.fieldNames ?? []).map(name => [name, {}])
    )
  );
