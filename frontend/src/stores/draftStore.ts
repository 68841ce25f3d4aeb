import { z } from 'zod';

import { omitKey } from '../domain/collections';
import { createPersistedStore } from './createPersistedStore';

const NEW_TOPIC_KEY = 'new';

const draftSchema = z.object({
  text: z.string(),
  isDictated: z.boolean(),
  /** A request for a new topic that got no response, and that the server may have counted. */
  unconfirmedRequest: z.object({ id: z.string(), content: z.string() }).nullable(),
});

export type Draft = z.infer<typeof draftSchema>;

const EMPTY_DRAFT: Draft = { text: '', isDictated: false, unconfirmedRequest: null };

/** Unsent questions, by topic id. They are apart from the topics, since each keystroke saves. */
export const useDraftStore = createPersistedStore({
  name: 'drafts',
  schema: z.object({ drafts: z.record(z.string(), draftSchema) }),
  initialState: { drafts: {} },
});

/** In this module, a null `topicId` designates the draft of a new topic. */
export const getDraft = (topicId: string | null): Draft =>
  useDraftStore.getState().drafts[topicId ?? NEW_TOPIC_KEY] ?? EMPTY_DRAFT;

export const useDraftText = (topicId: string | null): string =>
  useDraftStore(({ drafts }) => drafts[topicId ?? NEW_TOPIC_KEY]?.text ?? '');

export const updateDraft = (topicId: string | null, changes: Partial<Draft>): void =>
  useDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [topicId ?? NEW_TOPIC_KEY]: { ...getDraft(topicId), ...changes } },
  }));

export const clearDraft = (topicId: string | null): void =>
  useDraftStore.setState(({ drafts }) => ({
    drafts: omitKey(drafts, topicId ?? NEW_TOPIC_KEY),
  }));
