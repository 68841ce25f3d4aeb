import type { LetterContent } from './letter';

const SALUTATION = 'Madame, Monsieur,';
const CLOSING = 'Veuillez agréer, Madame, Monsieur, l’expression de mes salutations distinguées.';

/** French typography forbids a line break before : ; ? ! », after « or n°, and before a unit. */
const insertNoBreakSpaces = (text: string): string =>
  text
    .replace(/ ([:;?!»])/g, '\u00a0$1')
    .replace(/(«|n°) /g, '$1\u00a0')
    .replace(/(\d) (mois|jours)/g, '$1\u00a0$2');

/** Frames `paragraphs` with the salutation and the closing of a formal letter. */
export const composeLetter = (subject: string, paragraphs: string[]): LetterContent => ({
  subject: insertNoBreakSpaces(subject),
  body: insertNoBreakSpaces([SALUTATION, ...paragraphs.filter(Boolean), CLOSING].join('\n\n')),
});
