import type { FormValue } from './formValues';

export const MAX_FONT_SIZE = 9;
/** Smaller text does not survive printing and scanning. */
const MIN_FONT_SIZE = 5;

export interface TextBox {
  width: number;
  maxFontSize: number;
  /** The number of printed cells, of one character each. */
  cellCount?: number;
}

export interface TextLayout {
  fontSize: number;
  /** `x` is measured from the left edge of the box. */
  runs: { text: string; x: number }[];
}

/** Returns the width of `text` at font size 1. */
export type MeasureText = (text: string) => number;

/** Left-aligned in four cells, 550 could be read as 5500. */
export const formatCellText = ({ kind, text }: FormValue, cellCount: number): string => {
  if (kind === 'amount') return text.padStart(cellCount);
  return kind === 'date' ? text.replaceAll('/', '') : text;
};

/** Positions `text` on one line, shrinking it as needed; null if it cannot fit. */
export const layoutText = (
  text: string,
  { width, maxFontSize, cellCount }: TextBox,
  measureText: MeasureText
): TextLayout | null => {
  if (cellCount === undefined) {
    const fontSize = Math.min(maxFontSize, width / measureText(text));
    return fontSize < MIN_FONT_SIZE ? null : { fontSize, runs: [{ text, x: 0 }] };
  }

  const characters = [...text];
  if (characters.length > cellCount) return null;
  return {
    fontSize: maxFontSize,
    runs: characters.map((character, index) => ({
      text: character,
      x: (width / cellCount) * (index + 0.5) - (measureText(character) * maxFontSize) / 2,
    })),
  };
};
