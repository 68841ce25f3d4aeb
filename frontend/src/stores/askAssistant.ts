import { putExchange, type Exchange, type Reply } from '../domain/assistant/topic';
import { countRemainingTopics } from '../domain/quota/entitlement';
import { ApiError } from '../services/api/apiError';
import type { AssistantMessage } from '../services/api/assistantService';
import type { Photo } from '../services/cameraService';
import type { Services } from '../services/services';
import { clearDraft, getDraft, updateDraft } from './draftStore';
import {
  recordExhaustedQuota,
  recordUsedTopic,
  refreshEntitlement,
  useEntitlementStore,
} from './entitlementStore';
import { getTimestamp } from './records';
import { findTopic, saveTopic } from './topicStore';
import { getErasureCount } from './userStores';

type AssistantServices = Pick<Services, 'assistant' | 'clock' | 'entitlements' | 'ids'>;

interface Delivery {
  reply: Reply;
  serverId: string | null;
}

/** Rejects with `quota_exceeded`, without a request, when the month's topics are known to be used. */
const requestNewTopic = async (
  services: AssistantServices,
  draftTopicId: string | null,
  message: AssistantMessage
): Promise<Delivery> => {
  const { assistant, clock, ids } = services;
  const content = JSON.stringify([message.text, message.sourceId, message.photo?.uri]);
  const { unconfirmedRequest } = getDraft(draftTopicId);
  // A retry keeps its id, so the server counts it once, and answers it even at the cap.
  const isRetry = unconfirmedRequest?.content === content;
  const remainingCount = countRemainingTopics(
    useEntitlementStore.getState(),
    clock.getCurrentTime()
  );
  if (remainingCount === 0 && !isRetry) throw new ApiError('quota_exceeded');

  const id = isRetry ? unconfirmedRequest.id : ids.generateId();
  updateDraft(draftTopicId, { unconfirmedRequest: { id, content } });
  try {
    const { reply, isCreated } = await assistant.createTopic(id, message);
    updateDraft(draftTopicId, { unconfirmedRequest: null });
    if (isCreated) recordUsedTopic(clock.getCurrentTime());
    if (reply.answer) void refreshEntitlement(services);
    return { reply, serverId: reply.answer ? id : null };
  } catch (error) {
    if (error instanceof ApiError && error.code === 'quota_exceeded') {
      updateDraft(draftTopicId, { unconfirmedRequest: null });
      recordExhaustedQuota(clock.getCurrentTime());
    }
    throw error;
  }
};

const deliverMessage = async (
  services: AssistantServices,
  topicId: string | null,
  draftTopicId: string | null,
  message: AssistantMessage
): Promise<Delivery> => {
  const serverId = findTopic(topicId)?.serverId;
  if (!serverId) return requestNewTopic(services, draftTopicId, message);
  return { reply: await services.assistant.createMessage(serverId, message), serverId };
};

/** Returns the id of the topic, which is created when `topicId` is null. */
const saveExchange = (
  services: AssistantServices,
  topicId: string | null,
  serverId: string | null,
  exchange: Exchange
): string => {
  const now = getTimestamp(services);
  const topic = findTopic(topicId) ?? {
    id: services.ids.generateId(),
    createdAt: now,
    exchanges: [],
  };
  saveTopic({
    ...topic,
    serverId,
    updatedAt: now,
    exchanges: putExchange(topic.exchanges, exchange),
  });
  return topic.id;
};

/**
 * Sends the draft of `topicId` and resolves to the id of the topic that holds the reply.
 * With `isNewTopic`, the draft opens a new topic instead. A failure keeps the draft.
 * Resolves to null, and saves nothing, if the user deleted all data during the request.
 */
export const sendDraft = async (
  services: AssistantServices,
  topicId: string | null,
  { photo, isNewTopic = false }: { photo?: Photo; isNewTopic?: boolean } = {}
): Promise<string | null> => {
  const { text, isDictated } = getDraft(topicId);
  const message = { text: text.trim(), photo };
  const targetId = isNewTopic ? null : topicId;
  const erasureCount = getErasureCount();
  const { reply, serverId } = await deliverMessage(services, targetId, topicId, message);
  if (getErasureCount() !== erasureCount) return null;

  const textKind = isDictated ? 'voice' : 'text';
  const savedId = saveExchange(services, targetId, serverId, {
    ...reply,
    id: services.ids.generateId(),
    question: message.text,
    inputKind: photo ? 'photo' : textKind,
    procedureId: null,
  });
  clearDraft(topicId);
  return savedId;
};

/** Repeats the question of `exchangeId` with the chosen sheet. Its photo is not sent again. */
export const sendChoice = async (
  services: AssistantServices,
  topicId: string,
  exchangeId: string,
  sourceId: string
): Promise<void> => {
  const findExchange = () => findTopic(topicId)?.exchanges.find(({ id }) => id === exchangeId);
  const message = { text: findExchange()?.question ?? '', sourceId };
  const { reply, serverId } = await deliverMessage(services, topicId, topicId, message);

  // The user may have corrected the letter, or deleted the topic, during the request.
  const exchange = findExchange();
  if (exchange) saveExchange(services, topicId, serverId, { ...exchange, answer: reply.answer });
};
