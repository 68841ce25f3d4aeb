import NativeFormData from 'react-native/Libraries/Network/FormData';

import { FAKE_PHOTO } from '../../support/fakeCamera';

const LETTER = { sender: 'caf', amount: 412.5, deadline: '2027-02-05', isSuspectedScam: false };

/** Runs the service on the React Native build of axios, over a recording XMLHttpRequest. */
const createService = (status, body) => {
  const request = { headers: {} };
  global.FormData = NativeFormData;
  global.XMLHttpRequest = class {
    onloadend = null;
    open = (_method, url) => (request.url = url);
    setRequestHeader = (name, value) => (request.headers[name.toLowerCase()] = value);
    getAllResponseHeaders = () => '';
    send(data) {
      Object.assign(request, { data, timeout: this.timeout });
      Object.assign(this, { status, responseText: JSON.stringify(body) }).onloadend();
    }
  };

  jest.resetModules();
  const { createHttpClient } = jest.requireActual('../../../src/services/api/httpClient');
  const { createAssistantService } = jest.requireActual(
    '../../../src/services/api/assistantService'
  );
  return { service: createAssistantService(createHttpClient('https://api.test')), request };
};

it('uploads a photo as a native file part', async () => {
  const { service, request } = createService(200, { noSheet: true });

  await service.createTopic('topic-1', { text: '', photo: FAKE_PHOTO });

  expect(request.data.getParts()).toMatchObject([
    { fieldName: 'id', string: 'topic-1' },
    { fieldName: 'photo', uri: FAKE_PHOTO.uri, headers: { 'content-type': 'image/jpeg' } },
  ]);
});

it('sets no Content-Type on an upload, since Android refuses any but multipart', async () => {
  const { service, request } = createService(200, { noSheet: true });

  await service.createMessage('topic-1', { photo: FAKE_PHOTO });

  expect(request.headers).not.toHaveProperty('content-type');
});

it('waits 30 seconds for a photo', async () => {
  const { service, request } = createService(200, { noSheet: true });

  await service.createMessage('topic-1', { photo: FAKE_PHOTO });

  expect(request.timeout).toBe(30_000);
});

it.each([
  [201, true],
  [200, false],
])('reports whether an answer with status %i consumed a topic', async (status, expected) => {
  const { service } = createService(status, { text: 'Oui.', sourceIds: ['rsa'] });

  const { isCreated } = await service.createTopic('topic-1', { text: 'RSA' });

  expect(isCreated).toBe(expected);
});

it('reads a sender from a newer server as unknown', async () => {
  const letter = { ...LETTER, sender: 'tax_office' };
  const { service } = createService(200, { candidateSourceIds: ['rsa'], letter });

  const reply = await service.createMessage('topic-1', { photo: FAKE_PHOTO });

  expect(reply.letter).toEqual({ ...LETTER, sender: null });
});

it('rejects an unexpected body as a connection failure', async () => {
  const { service } = createService(200, { portal: 'login' });

  await expect(service.createTopic('topic-1', { text: 'RSA' })).rejects.toMatchObject({
    code: 'connection_needed',
  });
});
