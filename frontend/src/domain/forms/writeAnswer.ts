import {
  beginMarkedContent,
  degrees,
  drawText,
  endMarkedContent,
  grayscale,
  type PDFFont,
  type PDFOperator,
  type PDFPage,
  type PDFTextField,
  type PDFWidgetAnnotation,
} from 'pdf-lib';

import { sumNumbers } from '../collections';
import type { FormEntry } from '../content/formSchema';
import type { FormValue } from './formValues';
import { formatCellText, layoutText, MAX_FONT_SIZE, type TextLayout } from './layoutText';
import type { FormAnswer, WriteFailure } from './planForm';

export interface WriteTarget {
  font: PDFFont;
  pages: PDFPage[];
  textFields: Map<string, PDFTextField>;
}

interface FieldText {
  field: PDFTextField;
  text: string;
  cellCount?: number;
}

/** In em: Inter's height from the accent of a capital down to a descender, and the latter's. */
const GLYPH_HEIGHT = 1.2;
const DESCENDER_HEIGHT = 0.22;
const FIELD_PADDING = 1;

const createMeasure = (font: PDFFont) => (text: string) => font.widthOfTextAtSize(text, 1);

const layoutWidget = (
  { text, cellCount }: FieldText,
  widget: PDFWidgetAnnotation,
  font: PDFFont
): TextLayout | null => {
  const { width, height } = widget.getRectangle();
  const box = {
    width: width - 2 * FIELD_PADDING,
    maxFontSize: Math.min(MAX_FONT_SIZE, height / GLYPH_HEIGHT),
    cellCount,
  };
  return layoutText(text, box, createMeasure(font));
};

/** pdf-lib's own appearance cuts off long text, and accents in low fields, without an error. */
const drawWidget = (
  fieldText: FieldText,
  widget: PDFWidgetAnnotation,
  font: PDFFont
): PDFOperator[] => {
  const { fontSize, runs } = layoutWidget(fieldText, widget, font) as TextLayout;
  const { height } = widget.getRectangle();
  const options = {
    y: (height - GLYPH_HEIGHT * fontSize) / 2 + DESCENDER_HEIGHT * fontSize,
    size: fontSize,
    font: font.name,
    color: grayscale(0),
    rotate: degrees(0),
    xSkew: degrees(0),
    ySkew: degrees(0),
  };
  return [
    beginMarkedContent('Tx'),
    ...runs.flatMap(({ text, x }) =>
      drawText(font.encodeText(text), { ...options, x: x + FIELD_PADDING })
    ),
    endMarkedContent(),
  ];
};

const isFitting = (fieldText: FieldText, font: PDFFont): boolean =>
  fieldText.text.length <= (fieldText.field.getMaxLength() ?? Infinity) &&
  fieldText.field.acroField
    .getWidgets()
    .every(widget => layoutWidget(fieldText, widget, font) !== null);

const repeatInFields = (value: FormValue, fields: PDFTextField[]): FieldText[] =>
  fields.map(field => {
    const cellCount = field.isCombed() ? field.getMaxLength() : undefined;
    return { field, cellCount, text: cellCount ? formatCellText(value, cellCount) : value.text };
  });

/** The last field takes all remaining characters, so that an excess fails the fit check. */
const spreadOverFields = (
  value: FormValue,
  fields: PDFTextField[],
  cellLengths: number[] = []
): FieldText[] => {
  const cells = fields.map((field, index) => ({ field, cellCount: cellLengths[index] ?? 1 }));
  const totalCount = sumNumbers(cells.map(({ cellCount }) => cellCount));
  const characters = [...formatCellText(value, totalCount)];
  return cells.map((cell, index) => ({
    ...cell,
    text: characters.splice(0, index === cells.length - 1 ? Infinity : cell.cellCount).join(''),
  }));
};

const writeAtPosition = (
  value: FormValue,
  { page: pageNumber, x, y, width, cellCount }: Extract<FormEntry, { layout: 'position' }>,
  { font, pages }: WriteTarget
): WriteFailure | null => {
  const page = pages[pageNumber - 1];
  if (page === undefined) return 'unmatched_field';

  const text = cellCount ? formatCellText(value, cellCount) : value.text;
  const box = { width, cellCount, maxFontSize: MAX_FONT_SIZE };
  const layout = layoutText(text, box, createMeasure(font));
  if (layout === null) return 'too_long';

  for (const run of layout.runs) {
    page.drawText(run.text, { x: x + run.x, y, size: layout.fontSize, font });
  }
  return null;
};

/** Writes the whole of `answer` and returns null, or writes nothing and returns the reason. */
export const writeAnswer = (answer: FormAnswer, target: WriteTarget): WriteFailure | null => {
  const { entry } = answer;
  const { font, textFields } = target;
  const codePoints = font.getCharacterSet();
  if ([...answer.text].some(character => !codePoints.includes(character.codePointAt(0) ?? 0))) {
    return 'unsupported_character';
  }
  if (entry.layout === 'position') return writeAtPosition(answer, entry, target);

  const fields = entry.fieldNames.flatMap(name => textFields.get(name) ?? []);
  if (fields.length < entry.fieldNames.length) return 'unmatched_field';

  const fieldTexts =
    entry.layout === 'cells'
      ? spreadOverFields(answer, fields, entry.cellLengths)
      : repeatInFields(answer, fields);
  if (!fieldTexts.every(fieldText => isFitting(fieldText, font))) return 'too_long';

  for (const fieldText of fieldTexts) {
    fieldText.field.setText(fieldText.text);
    fieldText.field.updateAppearances(font, (_, widget) => drawWidget(fieldText, widget, font));
  }
  return null;
};
