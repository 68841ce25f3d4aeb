import { z } from 'zod';

import { isoDateSchema } from '../content/commonSchema';
import { letterDraftSchema } from '../letters/letter';

/** An agency and benefit that share their time limits and their appeal body. */
export const REGIMES = [
  'rsa',
  'housing_aid',
  'activity_bonus',
  'family',
  'cpam',
  'france_travail',
  'crous',
] as const;
const NOTICE_KINDS = ['overpayment', 'decision', 'formal_notice', 'enforcement_order'] as const;
const REPLY_KINDS = ['appeal', 'remission', 'instalments', 'opposition'] as const;

/** A letter received from an agency. */
const noticeSchema = z.object({
  regime: z.enum(REGIMES),
  kind: z.enum(NOTICE_KINDS),
  receivedDate: isoDateSchema,
  /** Both are read on a photographed letter, and null otherwise. */
  amount: z.number().nullable(),
  printedDeadline: isoDateSchema.nullable(),
});

const replySchema = z.object({ draft: letterDraftSchema, reason: z.string() });

/** A notice and the user's replies to it. Amounts are kept as typed. */
export const agencyCaseSchema = z.object({
  notice: noticeSchema,
  amountText: z.string(),
  monthlyPaymentText: z.string(),
  replies: z.partialRecord(z.enum(REPLY_KINDS), replySchema),
});

export type Regime = (typeof REGIMES)[number];
export type NoticeKind = (typeof NOTICE_KINDS)[number];
export type ReplyKind = (typeof REPLY_KINDS)[number];
export type Notice = z.infer<typeof noticeSchema>;
export type Reply = z.infer<typeof replySchema>;
export type AgencyCase = z.infer<typeof agencyCaseSchema>;

const REPLY_KINDS_BY_NOTICE: Record<NoticeKind, ReplyKind[]> = {
  overpayment: ['appeal', 'remission', 'instalments'],
  decision: ['appeal'],
  formal_notice: ['appeal', 'remission', 'instalments'],
  enforcement_order: ['opposition', 'instalments'],
};

const REGIMES_BY_SHEET: Record<string, Regime> = {
  rsa: 'rsa',
  housing_aid: 'housing_aid',
  housing_aid_decrease: 'housing_aid',
  activity_bonus: 'activity_bonus',
};

/** The Treasury collects Crous debts, under a procedure that is not modelled. */
export const listNoticeKinds = (regime: Regime | null): readonly NoticeKind[] =>
  regime === 'crous' ? ['overpayment', 'decision'] : NOTICE_KINDS;

export const listReplyKinds = ({ kind }: Notice): ReplyKind[] => REPLY_KINDS_BY_NOTICE[kind];

/** Returns null when `sender` and `sheetId` leave a choice, as for most Caf letters. */
export const findRegime = (sender?: string | null, sheetId = ''): Regime | null =>
  REGIMES.find(regime => regime === sender) ?? REGIMES_BY_SHEET[sheetId] ?? null;

/** Entering the same notice twice reopens its case. */
export const getCaseId = ({ regime, kind, receivedDate, amount }: Notice): string =>
  ['agency', regime, kind, receivedDate, amount].join('/');
