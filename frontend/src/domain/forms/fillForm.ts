// This module and writeAnswer.ts import the PDF libraries: the app reaches them by `import()` only.
import fontkit from '@pdf-lib/fontkit';
import { PDFDocument, PDFDropdown, PDFTextField } from 'pdf-lib';

import type { BlankField, FormPlan } from './planForm';
import { writeAnswer } from './writeAnswer';

export interface FilledForm {
  bytes: Uint8Array;
  blankFields: BlankField[];
}

/** pdf-lib waits for a timer after this many objects, and each timer costs a frame on a phone. */
const OBJECTS_PER_TICK = 500;

const FONT_OPTIONS = {
  // Subsetting drops most of Inter's glyphs.
  subset: false,
  // pdf-lib writes no width for a substituted glyph, such as the hyphen between two capitals.
  features: { calt: false, ccmp: false, liga: false },
};

/** Fills a copy of `templateBytes`, which stays editable. Rejects if it is not a readable PDF. */
export const fillForm = async (
  templateBytes: Uint8Array,
  fontBytes: Uint8Array,
  plan: FormPlan
): Promise<FilledForm> => {
  const document = await PDFDocument.load(templateBytes, {
    parseSpeed: OBJECTS_PER_TICK,
    throwOnInvalidObject: true,
    updateMetadata: false,
  });
  document.registerFontkit(fontkit);
  const font = await document.embedFont(fontBytes, FONT_OPTIONS);

  const textFields = new Map<string, PDFTextField>();
  for (const field of document.getForm().getFields()) {
    if (field instanceof PDFTextField) textFields.set(field.getName(), field);
    // A preset choice would declare an answer that the user did not give.
    if (field instanceof PDFDropdown) {
      field.clear();
      field.updateAppearances(font, () => []);
    }
  }

  const target = { font, textFields, pages: document.getPages() };
  const failedFields = plan.answers.flatMap(answer => {
    const reason = writeAnswer(answer, target);
    return reason ? { label: answer.entry.label, reason, text: answer.text } : [];
  });

  const bytes = await document.save({
    objectsPerTick: OBJECTS_PER_TICK,
    updateFieldAppearances: false,
    useObjectStreams: false,
  });
  return { bytes, blankFields: [...failedFields, ...plan.blankFields] };
};
