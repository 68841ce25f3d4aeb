import { z } from 'zod';

import { isoDateSchema } from '../content/commonSchema';
import { EMPTY_LETTER_DRAFT, type LetterDraft, letterDraftSchema } from '../letters/letter';
import { CLAIM_TYPES } from './assessment';
import { CLAIM_LETTER_KINDS, type ClaimLetterKind } from './writeClaimLetter';

export const rawInputsSchema = z.record(z.string(), z.unknown());

export const claimSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  type: z.enum(CLAIM_TYPES),
  /** The answers as typed. The amount and the letters are derived from them on each date. */
  inputs: rawInputsSchema,
  /** In euros, on the day the answers were last saved. */
  amountClaimed: z.number(),
  letters: z.partialRecord(z.enum(CLAIM_LETTER_KINDS), letterDraftSchema),
  /** Date on which the first letter was posted. */
  sentDate: isoDateSchema.nullable(),
});

export type Claim = z.infer<typeof claimSchema>;

export const getDebtorName = (claim: Claim): string =>
  claim.letters.formal_notice?.recipient.name.trim() ?? '';

/** A reminder starts with the recipient and the reference of the first letter. */
export const getLetterDraft = (claim: Claim, kind: ClaimLetterKind): LetterDraft => {
  const firstDraft = claim.letters.formal_notice ?? EMPTY_LETTER_DRAFT;
  const recipient = kind === 'mediation' ? EMPTY_LETTER_DRAFT.recipient : firstDraft.recipient;
  return claim.letters[kind] ?? { recipient, reference: firstDraft.reference, edit: null };
};
