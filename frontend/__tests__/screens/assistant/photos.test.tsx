import { screen } from '@testing-library/react-native';

import { ApiError } from '../../../src/services/api/apiError';
import { useProcedureStore } from '../../../src/stores/procedureStore';
import { ANSWER, LETTER } from '../../support/fakeAssistant';
import { FAKE_PHOTO } from '../../support/fakeCamera';
import { enterText, pressButton, renderAssistant } from './renderAssistant';

const takePhoto = async () => {
  await pressButton(/^Photo/);
  await pressButton('Prendre une photo');
};

const sendPhoto = async () => {
  await takePhoto();
  await pressButton('Envoyer');
};

it.each(['Fermer', 'Reprendre'])('deletes an unsent photo on « %s »', async label => {
  const { assistant, camera } = await renderAssistant();
  await takePhoto();

  await pressButton(label);

  expect(camera.deletePhoto).toHaveBeenCalledWith(FAKE_PHOTO);
  expect(assistant.createTopic).not.toHaveBeenCalled();
});

it('keeps the photo while offline, and deletes it once sent', async () => {
  const { assistant, camera } = await renderAssistant();
  assistant.createTopic.mockRejectedValueOnce(new ApiError('connection_needed'));

  await sendPhoto();
  expect(camera.deletePhoto).not.toHaveBeenCalled();
  await pressButton('Réessayer');

  expect(camera.deletePhoto).toHaveBeenCalledWith(FAKE_PHOTO);
});

it('explains an unreadable photo', async () => {
  const { assistant } = await renderAssistant();
  assistant.createTopic.mockRejectedValueOnce(new ApiError('photo_unreadable'));

  await sendPhoto();

  expect(screen.getByText(/Cette photo est illisible/)).toBeOnTheScreen();
});

it.each([
  ['too_large', /Cette image est trop grande/],
  ['denied', 'Ouvrir les réglages'],
])('explains a capture that ends as %s', async (status, expectedText) => {
  const { camera } = await renderAssistant();
  camera.capturePhoto.mockResolvedValue({ status });

  await takePhoto();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('tracks the deadline as the user corrected it', async () => {
  await renderAssistant({ ...ANSWER, letter: LETTER });
  await sendPhoto();

  await pressButton('Corriger');
  await enterText('Date limite', '15 février 2027');
  await pressButton('Enregistrer');
  await pressButton('Confirmer et suivre l’échéance');

  expect(useProcedureStore.getState().deadlines).toMatchObject([{ dueDate: '2027-02-15' }]);
});

it.each([
  ['caf', 1],
  ['landlord', 0],
])('offers the agency reply for a letter from %s %i time', async (sender, expectedCount) => {
  await renderAssistant({ ...ANSWER, letter: { ...LETTER, sender } });

  await sendPhoto();

  expect(screen.queryAllByRole('button', { name: 'Répondre à un organisme' })).toHaveLength(
    expectedCount
  );
});

it('warns of a scam and presents none of its demands', async () => {
  await renderAssistant({ ...ANSWER, letter: { ...LETTER, isSuspectedScam: true } });

  await sendPhoto();

  expect(screen.getByText('Ce message ressemble à une arnaque')).toBeOnTheScreen();
  expect(screen.queryByText(/412,50|février/)).toBeNull();
});
