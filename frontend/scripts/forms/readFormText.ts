import { spawnSync } from 'node:child_process';

import { PDFDocument, PDFTextField } from 'pdf-lib';

/** Maps the name of each text field of the PDF to its value. */
export const readFieldValues = async (bytes: Uint8Array): Promise<Record<string, string>> => {
  const document = await PDFDocument.load(bytes);
  const fields = document.getForm().getFields();
  return Object.fromEntries(
    fields
      .filter(field => field instanceof PDFTextField)
      .map(field => [field.getName(), field.getText() ?? ''])
  );
};

/** Returns the text that Poppler draws, field appearances included. */
export const readVisibleText = (bytes: Uint8Array): string => {
  const { error, stdout } = spawnSync('pdftotext', ['-raw', '-', '-'], {
    input: bytes,
    encoding: 'utf8',
  });
  if (error) throw error;
  return stdout;
};
