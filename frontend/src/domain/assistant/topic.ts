import { z } from 'zod';

import { letterDetailsSchema } from './letterDetails';

/** The server enforces the same limit, in code points. */
export const MAX_QUESTION_LENGTH = 2000;
/** Android cannot read back a stored value above 1.9 MB; the margin holds the next exchange. */
export const MAX_HISTORY_BYTES = 1_500_000;

/** With neither an answer nor candidates, no sheet covers the question. */
const replySchema = z.object({
  answer: z.object({ text: z.string(), sourceIds: z.array(z.string()) }).nullable(),
  candidateIds: z.array(z.string()),
  letter: letterDetailsSchema.nullable(),
});

/** One message of the user and the reply to it. The photo itself is never stored. */
const exchangeSchema = replySchema.extend({
  id: z.string(),
  question: z.string(),
  inputKind: z.enum(['text', 'voice', 'photo']),
  /** The procedure that tracks the letter's deadline. */
  procedureId: z.string().nullable(),
});

export const topicSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  /** Null until a sheet has answered: the server then creates the topic, and counts it. */
  serverId: z.string().nullable(),
  exchanges: z.array(exchangeSchema),
});

export type Reply = z.infer<typeof replySchema>;
export type Exchange = z.infer<typeof exchangeSchema>;
export type Topic = z.infer<typeof topicSchema>;
export type QuestionError = 'question_empty' | 'question_too_long';

export const countCharacters = (text: string): number => [...text.trim()].length;

export const findQuestionError = (text: string, hasPhoto: boolean): QuestionError | null => {
  const length = countCharacters(text);
  if (length > MAX_QUESTION_LENGTH) return 'question_too_long';
  return length === 0 && !hasPhoto ? 'question_empty' : null;
};

export const isHistoryFull = (topics: Topic[]): boolean =>
  new TextEncoder().encode(JSON.stringify(topics)).length > MAX_HISTORY_BYTES;

/** The exchange that names `topic`: the first one answered, or else the latest. */
export const getMainExchange = ({ exchanges }: Topic): Exchange | undefined =>
  exchanges.find(({ answer }) => answer !== null) ?? exchanges.at(-1);

/** Replaces the exchange that has the same id, or else appends `exchange`. */
export const putExchange = (exchanges: Exchange[], exchange: Exchange): Exchange[] =>
  exchanges.some(({ id }) => id === exchange.id)
    ? exchanges.map(other => (other.id === exchange.id ? exchange : other))
    : [...exchanges, exchange];
