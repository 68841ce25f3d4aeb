import { z } from 'zod';

import { topicSchema, type Exchange, type Topic } from '../domain/assistant/topic';
import { createPersistedStore } from './createPersistedStore';
import { clearDraft } from './draftStore';

export const useTopicStore = createPersistedStore({
  name: 'topics',
  /** The most recently used topic comes first. */
  schema: z.object({ topics: z.array(topicSchema) }),
  initialState: { topics: [] },
});

export const findTopic = (topicId: string | null): Topic | undefined =>
  useTopicStore.getState().topics.find(({ id }) => id === topicId);

export const saveTopic = (topic: Topic): void =>
  useTopicStore.setState(({ topics }) => ({
    topics: [topic, ...topics.filter(({ id }) => id !== topic.id)],
  }));

export const updateExchange = (exchangeId: string, changes: Partial<Exchange>): void =>
  useTopicStore.setState(({ topics }) => ({
    topics: topics.map(topic => ({
      ...topic,
      exchanges: topic.exchanges.map(exchange =>
        exchange.id === exchangeId ? { ...exchange, ...changes } : exchange
      ),
    })),
  }));

export const deleteTopic = (topicId: string): void => {
  useTopicStore.setState(({ topics }) => ({ topics: topics.filter(({ id }) => id !== topicId) }));
  clearDraft(topicId);
};
