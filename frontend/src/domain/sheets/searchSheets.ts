import type { Release } from '../content/releaseSchema';
import { normalizeText } from '../text/normalizeText';

/** The weight of a match in a sheet's title, in its keywords and in its body. */
const FIELD_WEIGHTS = [8, 3, 1];
const PREFIX_FACTOR = 0.3;
const SYNONYM_FACTOR = 0.7;
const MAX_TERM_COUNT = 12;
const MAX_RESULT_COUNT = 20;
const STOP_WORDS = new Set(
  `a ai au aux avec c ce comment d dans de des du en est et il j je l la le les m ma me mes mon n ne
   ou par pas pour puis qu quand que quel quelle qui s se sur un une y`.split(/\s+/)
);

export interface SheetIndex {
  /** Each field is a list of normalized words, with a space on both sides of every word. */
  entries: { sheetId: string; fields: string[] }[];
  synonyms: { phrase: string; replacement: string }[];
}

const normalizeWords = (text: string): string =>
  ` ${normalizeText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()} `;

/** Turns « A.P.L. » and « a p l » into « apl ». */
const joinSpelledLetters = (words: string): string =>
  words.replace(/(?: [a-z](?= )){3,}/g, letters => ` ${letters.replace(/ /g, '')}`);

const listTerms = (words: string): string[] =>
  words.split(' ').filter(word => word !== '' && !STOP_WORDS.has(word));

export const buildSheetIndex = ({
  sheets,
  searchLists,
}: Pick<Release, 'sheets' | 'searchLists'>): SheetIndex => ({
  entries: Object.entries(sheets).map(([sheetId, { title, keywords, body }]) => ({
    sheetId,
    fields: [title, keywords.join(' '), body].map(normalizeWords),
  })),
  synonyms: Object.values(searchLists)
    .flatMap(({ synonyms = {} }) => Object.entries(synonyms))
    .map(([phrase, replacement]) => ({ phrase: normalizeWords(phrase), replacement })),
});

/** A word matches in the singular and in the plural; the start of a word counts for less. */
const scoreTerm = (fields: string[], term: string): number => {
  const stem = term.length > 4 ? term.replace(/[sx]$/, '') : term;
  return fields.reduce((score, field, fieldIndex) => {
    if (!field.includes(` ${stem}`)) return score;
    const isWholeWord = [term, stem, `${stem}s`].some(word => field.includes(` ${word} `));
    return score + (FIELD_WEIGHTS[fieldIndex] ?? 0) * (isWholeWord ? 1 : PREFIX_FACTOR);
  }, 0);
};

/** Returns the score of `term` in each entry of `index`, directly or through a synonym. */
const scoreEntries = (index: SheetIndex, term: string, queryWords: string): number[] => {
  const replacements = index.synonyms
    .filter(({ phrase }) => phrase.includes(` ${term} `) && queryWords.includes(phrase))
    .map(({ replacement }) => listTerms(normalizeWords(replacement)))
    .filter(terms => terms.length > 0);

  return index.entries.map(({ fields }) =>
    Math.max(
      scoreTerm(fields, term),
      ...replacements.map(
        terms => SYNONYM_FACTOR * Math.min(...terms.map(other => scoreTerm(fields, other)))
      )
    )
  );
};

/** Returns the ids of the sheets that match `query`, best first. */
export const searchSheets = (index: SheetIndex, query: string): string[] => {
  const queryWords = joinSpelledLetters(normalizeWords(query));
  const terms = [...new Set(listTerms(queryWords))].slice(0, MAX_TERM_COUNT);
  const results = index.entries.map(({ sheetId }) => ({ sheetId, matchCount: 0, score: 0 }));

  // A word that no sheet has, such as a misspelled one, is ignored.
  const termScores = terms
    .map(term => scoreEntries(index, term, queryWords))
    .filter(scores => scores.some(Boolean));

  for (const scores of termScores) {
    const rarity = Math.log(1 + scores.length / scores.filter(Boolean).length);
    results.forEach((result, entryIndex) => {
      const score = scores[entryIndex];
      if (!score) return;
      result.matchCount += 1;
      result.score += score * rarity;
    });
  }

  // A sentence has words that its sheet lacks, so a sheet needs only half of them.
  const minMatchCount =
    termScores.length <= 2 ? termScores.length : Math.ceil(termScores.length / 2);
  return results
    .filter(({ matchCount }) => matchCount > 0 && matchCount >= minMatchCount)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ sheetId }) => sheetId);
};
