import { ApiError } from '../../src/services/api/apiError';
import { sendChoice, sendDraft } from '../../src/stores/askAssistant';
import { deleteAllData } from '../../src/stores/deleteAllData';
import { getDraft, updateDraft } from '../../src/stores/draftStore';
import { useEntitlementStore } from '../../src/stores/entitlementStore';
import { deleteTopic, findTopic, useTopicStore } from '../../src/stores/topicStore';
import { loadUserStores } from '../../src/stores/userStores';
import {
  CANDIDATES,
  createFakeAssistant,
  LETTER,
  NO_SHEET,
  UNREACHABLE_ENTITLEMENTS,
} from '../support/fakeAssistant';
import { FAKE_PHOTO } from '../support/fakeCamera';
import { createFakeServices } from '../support/fakeServices';

const createServices = async (...firstReplies) => {
  const services = createFakeServices({
    assistant: createFakeAssistant(...firstReplies),
    entitlements: UNREACHABLE_ENTITLEMENTS,
  });
  await loadUserStores(services.storage);
  return services;
};

const sendText = (services, topicId, text, options) => {
  updateDraft(topicId, { text });
  return sendDraft(services, topicId, options);
};

const sendTextOffline = async (services, text) => {
  services.assistant.createTopic.mockRejectedValueOnce(new ApiError('connection_needed'));
  await sendText(services, null, text).catch(() => {});
};

const listRequestIds = ({ assistant }) => assistant.createTopic.mock.calls.map(([id]) => id);
const getUsedCount = () => useEntitlementStore.getState().topicsUsed;
const exhaustQuota = () => useEntitlementStore.setState({ topicsUsed: 5, monthKey: '2027-01' });

it('counts an answered question and its follow-up as one topic', async () => {
  const services = await createServices();

  const topicId = await sendText(services, null, 'RSA');
  await sendText(services, topicId, 'et pour un couple ?');

  expect(getUsedCount()).toBe(1);
  expect(findTopic(topicId).exchanges).toHaveLength(2);
});

it('does not count a question that no sheet covers', async () => {
  await sendText(await createServices(NO_SHEET), null, 'tarte');

  expect(getUsedCount()).toBe(0);
});

it('asks for a new topic again after a question that no sheet covers', async () => {
  const services = await createServices(NO_SHEET);

  const topicId = await sendText(services, null, 'tarte');
  await sendText(services, topicId, 'RSA');

  expect(services.assistant.createTopic).toHaveBeenCalledTimes(2);
  expect(useTopicStore.getState().topics).toHaveLength(1);
});

it('sends a chosen candidate without the photo, and keeps the letter', async () => {
  const services = await createServices({ ...CANDIDATES, letter: LETTER });
  const topicId = await sendText(services, null, 'Pourquoi ?', { photo: FAKE_PHOTO });

  await sendChoice(services, topicId, findTopic(topicId).exchanges[0].id, 'rsa');

  expect(services.assistant.createTopic.mock.lastCall[1]).toEqual({
    text: 'Pourquoi ?',
    sourceId: 'rsa',
  });
  expect(findTopic(topicId).exchanges).toMatchObject([
    { letter: LETTER, answer: { sourceIds: ['rsa'] } },
  ]);
});

it('sends no new topic at the cap, and keeps the draft', async () => {
  const services = await createServices();
  exhaustQuota();

  await expect(sendText(services, null, 'RSA')).rejects.toMatchObject({ code: 'quota_exceeded' });

  expect(services.assistant.createTopic).not.toHaveBeenCalled();
  expect(getDraft(null).text).toBe('RSA');
});

it('sends a follow-up at the cap', async () => {
  const services = await createServices();
  const topicId = await sendText(services, null, 'RSA');
  exhaustQuota();

  await sendText(services, topicId, 'combien ?');

  expect(services.assistant.createMessage).toHaveBeenCalledTimes(1);
});

it('retries with the same id, even at the cap', async () => {
  const services = await createServices();
  await sendTextOffline(services, 'RSA');
  exhaustQuota();

  await sendDraft(services, null);

  expect(listRequestIds(services)).toEqual(['id-1', 'id-1']);
});

it('uses a new id once the question is edited', async () => {
  const services = await createServices();
  await sendTextOffline(services, 'RSA');

  await sendText(services, null, 'APL');

  expect(listRequestIds(services)).toEqual(['id-1', 'id-2']);
});

it('stops sending once the server has reported the cap', async () => {
  const services = await createServices();
  services.assistant.createTopic.mockRejectedValueOnce(new ApiError('quota_exceeded'));
  await sendText(services, null, 'RSA').catch(() => {});

  await sendDraft(services, null).catch(() => {});

  expect(services.assistant.createTopic).toHaveBeenCalledTimes(1);
});

it('deletes one topic and its draft, and keeps the others', async () => {
  const services = await createServices();
  const firstId = await sendText(services, null, 'RSA');
  const secondId = await sendText(services, null, 'APL');
  updateDraft(firstId, { text: 'combien ?' });

  deleteTopic(firstId);

  expect(useTopicStore.getState().topics.map(({ id }) => id)).toEqual([secondId]);
  expect(getDraft(firstId).text).toBe('');
});

it('leaves no question in storage after all data is deleted', async () => {
  const services = await createServices();
  await sendText(services, null, 'MARKER sent');
  await sendTextOffline(services, 'MARKER unsent');

  await deleteAllData(services);

  expect([...services.storage.values.values()].join()).not.toContain('MARKER');
});

it('discards a reply that arrives after all data was deleted', async () => {
  const services = await createServices();
  services.assistant.createTopic.mockImplementationOnce(async () => {
    await deleteAllData(services);
    return { reply: NO_SHEET, isCreated: false };
  });

  await sendText(services, null, 'RSA');

  expect(useTopicStore.getState().topics).toEqual([]);
});
