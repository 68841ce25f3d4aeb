import type claimTexts from '../../i18n/fr/claims.json';
import type { Parameters } from '../content/parameters';

export const CLAIM_TYPES = ['deposit', 'bank_fees', 'cdd_bonus'] as const;

export type ClaimType = (typeof CLAIM_TYPES)[number];

export interface ClaimContext {
  parameters: Parameters;
  /** ISO calendar date in Europe/Paris. */
  evaluationDate: string;
}

/** A text of `claims:messages`, with its formatted values. */
export interface ClaimMessage {
  code: keyof typeof claimTexts.messages;
  values?: Record<string, string | number>;
}

/** One line of the calculation. The lines of an assessment add up to its amount. */
export interface ClaimLine {
  label: ClaimMessage;
  detail?: ClaimMessage;
  cents: number;
}

/** The last day for an action that the law limits in time. */
export interface TimeLimit {
  key: 'limitation' | 'receipt_contest' | 'termination_dispute' | 'mediation_referral';
  date: string;
}

/** The French text that every letter of a claim builds on. */
export interface ClaimDemand {
  /** Completes « Objet : mise en demeure, … ». */
  subject: string;
  /** The facts and the law. */
  paragraphs: string[];
  /** The sums that make up the total. */
  items: { label: string; cents: number }[];
  /** Further requests, addressed to the debtor. */
  requests: string[];
  /** Completes « Vous trouverez ci-joint une copie … ». */
  enclosures: string;
}

interface AssessmentBase {
  amountCents: number;
  lines: ClaimLine[];
  notices: ClaimMessage[];
}

export interface DueAssessment extends AssessmentBase {
  status: 'due';
  demand: ClaimDemand;
  timeLimits: TimeLimit[];
}

export interface UnclaimableAssessment extends AssessmentBase {
  status: 'nothing_owed' | 'not_yet_due' | 'time_barred' | 'out_of_scope';
  reason: ClaimMessage;
  /** The official sheet of the rules that apply instead. */
  sourceUrl?: string;
}

export type ClaimAssessment = DueAssessment | UnclaimableAssessment;

/** Builds an assessment without a letter; its amount is zero unless `details` gives one. */
export const buildUnclaimable = (
  status: UnclaimableAssessment['status'],
  reason: ClaimMessage,
  details: Partial<Omit<UnclaimableAssessment, 'status' | 'reason'>> = {}
): UnclaimableAssessment => ({
  status,
  reason,
  amountCents: 0,
  lines: [],
  notices: [],
  ...details,
});

/** Returns the entries that are not `false`, for lists built from `condition && entry`. */
export const keepApplicable = <Entry>(entries: (Entry | false)[]): Entry[] =>
  entries.filter((entry): entry is Entry => entry !== false);
