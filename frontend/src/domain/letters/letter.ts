import { z } from 'zod';

export const MAX_LETTER_LENGTH = 10_000;

export const letterPartySchema = z.object({
  name: z.string(),
  /** One postal line per text line. */
  address: z.string(),
});

/** What the user has entered for one letter. */
export const letterDraftSchema = z.object({
  recipient: letterPartySchema,
  /** An account, case or contract number, printed under the subject. */
  reference: z.string(),
  /** Null while the letter follows the generated body. */
  edit: z.object({ body: z.string(), generatedBody: z.string() }).nullable(),
});

export type LetterParty = z.infer<typeof letterPartySchema>;
export type LetterDraft = z.infer<typeof letterDraftSchema>;

/** What the app writes. */
export interface LetterContent {
  subject: string;
  /** Plain text from the salutation to the closing; a blank line separates paragraphs. */
  body: string;
}

export interface LetterSender {
  name: string;
  addressLine: string;
  postcode: string;
  city: string;
}

export interface Letter extends LetterContent {
  sender: LetterSender;
  recipient: LetterParty;
  reference: string;
  date: string;
}

export const EMPTY_LETTER_DRAFT: LetterDraft = {
  recipient: { name: '', address: '' },
  reference: '',
  edit: null,
};

export const formatSenderLines = (sender: LetterSender): string[] => [
  sender.name,
  sender.addressLine,
  `${sender.postcode} ${sender.city}`,
];

export const getLetterBody = (draft: LetterDraft, content: LetterContent): string =>
  draft.edit?.body ?? content.body;

/** Records the user's `body`, and which generated body it was written from. */
export const editLetterBody = (
  draft: LetterDraft,
  content: LetterContent,
  body: string
): LetterDraft => ({
  ...draft,
  edit:
    body === content.body
      ? null
      : { body, generatedBody: draft.edit?.generatedBody ?? content.body },
});

/** True when the facts or the amount changed after the user edited the body. */
export const isEditOutdated = (draft: LetterDraft, content: LetterContent): boolean =>
  draft.edit !== null && draft.edit.generatedBody !== content.body;

/** Keeps the user's body and records that they have seen the current generated body. */
export const keepLetterEdit = (draft: LetterDraft, content: LetterContent): LetterDraft => ({
  ...draft,
  edit: draft.edit && { body: draft.edit.body, generatedBody: content.body },
});

export type LetterField = 'sender' | 'recipientName' | 'recipientAddress' | 'body';

/** Lists what must be completed before `letter` can be posted. */
export const listMissingLetterFields = (letter: Letter): LetterField[] => {
  const requiredTexts: [LetterField, string[]][] = [
    ['sender', Object.values(letter.sender)],
    ['recipientName', [letter.recipient.name]],
    ['recipientAddress', [letter.recipient.address]],
    ['body', [letter.body]],
  ];
  return requiredTexts
    .filter(([, texts]) => texts.some(text => text.trim() === ''))
    .map(([field]) => field);
};
