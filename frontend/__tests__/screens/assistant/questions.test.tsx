import { act, screen } from '@testing-library/react-native';

import { ApiError } from '../../../src/services/api/apiError';
import { useTopicStore } from '../../../src/stores/topicStore';
import { askQuestion, enterText, pressButton, renderAssistant } from './renderAssistant';

it.each([
  ['an empty question', '  ', /Écrivez ou dictez votre question/],
  ['an over-long question', 'a'.repeat(2001), /fait 2\s001 caractères/],
])('refuses %s without a request, and keeps the text', async (_description, text, message) => {
  const { assistant } = await renderAssistant();

  await askQuestion(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Votre question').props.value).toBe(text);
  expect(assistant.createTopic).not.toHaveBeenCalled();
});

it('refuses a question when the history is full', async () => {
  await renderAssistant();
  const exchanges = [{ question: 'a'.repeat(1_500_000), answer: { sourceIds: ['rsa'] } }];
  await act(async () =>
    useTopicStore.setState({ topics: [{ id: 'full', updatedAt: '2027-01-09', exchanges }] })
  );

  await askQuestion('RSA');

  expect(screen.getByText(/Votre historique est plein/)).toBeOnTheScreen();
});

it('opens a new topic for an unrelated follow-up only with consent', async () => {
  const { assistant } = await renderAssistant();
  assistant.createMessage.mockRejectedValue(new ApiError('new_topic_required'));
  await askQuestion('RSA');

  await askQuestion('Et ma caution');
  expect(assistant.createTopic).toHaveBeenCalledTimes(1);
  await pressButton('Ouvrir un nouveau sujet');

  expect(screen.getByText('Et ma caution')).toBeOnTheScreen();
  expect(useTopicStore.getState().topics).toHaveLength(2);
});

it('deletes a topic after confirmation', async () => {
  await renderAssistant();
  await askQuestion('RSA');

  await pressButton('Supprimer ce sujet');
  await pressButton('Supprimer');

  expect(useTopicStore.getState().topics).toEqual([]);
});

it('appends a dictation to the typed text, and sends nothing', async () => {
  const { assistant, speech } = await renderAssistant();
  await enterText('Votre question', 'Bonjour');

  await pressButton('Dicter');
  await act(async () => speech.emitTranscript('mon loyer augmente'));
  await pressButton('Arrêter la dictée');

  expect(screen.getByDisplayValue('Bonjour mon loyer augmente')).toHaveProp('readOnly', false);
  expect(assistant.createTopic).not.toHaveBeenCalled();
});

it('says so when a dictation heard nothing', async () => {
  await renderAssistant();

  await pressButton('Dicter');
  await pressButton('Arrêter la dictée');

  expect(screen.getByText('Nous n’avons rien entendu')).toBeOnTheScreen();
});

it('closes the microphone when the user leaves the screen', async () => {
  const { speech } = await renderAssistant();
  await askQuestion('RSA');
  await pressButton('Dicter');

  await pressButton('Retour');

  expect(speech.stopDictation).toHaveBeenCalledTimes(1);
});

it('offers the settings when the microphone is denied', async () => {
  const { links, speech } = await renderAssistant();
  speech.prepareDictation.mockResolvedValue('denied');

  await pressButton('Dicter');
  await pressButton('Ouvrir les réglages');

  expect(links.openSettings).toHaveBeenCalled();
});
