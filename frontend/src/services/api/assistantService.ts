import type { AxiosInstance, AxiosResponse } from 'axios';
import { z } from 'zod';

import { letterDetailsSchema } from '../../domain/assistant/letterDetails';
import type { Reply } from '../../domain/assistant/topic';
import type { components } from '../../generated/api';
import type { Photo } from '../cameraService';
import { ApiError } from './apiError';

type Schemas = components['schemas'];

const PHOTO_TIMEOUT_MS = 30_000;

export interface AssistantMessage extends Omit<Schemas['MessageRequest'], 'photo'> {
  photo?: Photo;
}

const baseSchema = z.object({ letter: letterDetailsSchema.optional() });
const responseSchema = z.union([
  baseSchema.extend({ text: z.string(), sourceIds: z.array(z.string()) }),
  baseSchema.extend({ candidateSourceIds: z.array(z.string()) }),
  baseSchema.extend({ noSheet: z.boolean() }),
]) satisfies z.ZodType<Schemas['AssistantReply']>;

/** The reply is stored, so an unexpected body must not reach the store. */
const parseReply = (response: AxiosResponse<unknown>): Reply => {
  const { data } = responseSchema.safeParse(response.data);
  if (data === undefined) throw new ApiError('connection_needed');

  return {
    answer: 'text' in data ? { text: data.text, sourceIds: data.sourceIds } : null,
    candidateIds: 'candidateSourceIds' in data ? data.candidateSourceIds : [],
    letter: data.letter ?? null,
  };
};

export const createAssistantService = (httpClient: AxiosInstance) => {
  const postMessage = (
    path: string,
    { photo, ...fields }: AssistantMessage & Partial<Pick<Schemas['TopicRequest'], 'id'>>
  ): Promise<AxiosResponse<unknown>> => {
    if (photo === undefined) return httpClient.post(path, fields);

    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => value && form.append(name, value));
    // React Native's FormData takes a file reference where the DOM's types require a Blob.
    form.append('photo', photo.file as Blob);
    // No Content-Type is set: the platform writes it, with the multipart boundary.
    return httpClient.post(path, form, { timeout: PHOTO_TIMEOUT_MS });
  };

  return {
    /** `id` is the idempotency key. `isCreated` is true when this request consumed a topic. */
    async createTopic(
      id: string,
      message: AssistantMessage
    ): Promise<{ reply: Reply; isCreated: boolean }> {
      const response = await postMessage('/assistant/topics', { id, ...message });
      return { reply: parseReply(response), isCreated: response.status === 201 };
    },

    createMessage: (topicId: string, message: AssistantMessage): Promise<Reply> =>
      postMessage(`/assistant/topics/${topicId}/messages`, message).then(parseReply),

    async deleteTopics(): Promise<void> {
      await httpClient.delete('/assistant/topics');
    },
  };
};
