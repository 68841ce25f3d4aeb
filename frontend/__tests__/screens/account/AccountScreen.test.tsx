import { fireEventAsync, screen } from '@testing-library/react-native';

import AccountScreen from '../../../src/screens/account/AccountScreen';
import { ApiError } from '../../../src/services/api/apiError';
import { watchSession } from '../../../src/stores/sessionStore';
import { createFakeAuth, createFakeEntitlements } from '../../support/fakeAccountServices';
import { createFakeServices } from '../../support/fakeServices';
import { renderWithServices } from '../../support/renderWithServices';

const EMAIL = 'camille@example.org';

const renderAccount = (email = null) => {
  const services = createFakeServices({
    auth: createFakeAuth(email),
    entitlements: createFakeEntitlements(),
  });
  watchSession(services);
  return renderWithServices(<AccountScreen />, services);
};

const press = name => fireEventAsync.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

const submitEmail = async (text = EMAIL) => {
  await type('Adresse e-mail', text);
  await press('Recevoir un code');
};

const submitCode = async text => {
  await type('Code à six chiffres', text);
  await press('Me connecter');
};

it('explains an invalid address without sending it', async () => {
  const { auth } = await renderAccount();

  await submitEmail('camille');

  expect(screen.getByText(/prenom@exemple\.fr/)).toBeOnTheScreen();
  expect(auth.requestCode).not.toHaveBeenCalled();
});

it('keeps the address offline, and sends it on retry', async () => {
  const { auth } = await renderAccount();
  auth.requestCode.mockRejectedValueOnce(new ApiError('connection_needed'));
  await submitEmail();

  await press('Réessayer');

  expect(auth.requestCode).toHaveBeenLastCalledWith({ email: EMAIL });
  expect(screen.getByText('Saisissez votre code')).toBeOnTheScreen();
});

it('says that the email could not be sent', async () => {
  const { auth } = await renderAccount();
  auth.requestCode.mockRejectedValue(new ApiError('email_unavailable'));

  await submitEmail();

  expect(screen.getByText(/L’e-mail n’a pas pu partir/)).toBeOnTheScreen();
});

it('signs in with a code pasted with its sentence', async () => {
  const { auth } = await renderAccount();
  await submitEmail(' Camille@Example.org');

  await submitCode('Votre code : 123 456');

  expect(auth.signIn).toHaveBeenCalledWith({ email: EMAIL, code: '123456' });
});

it('spends no attempt on an incomplete code', async () => {
  const { auth } = await renderAccount();
  await submitEmail();

  await submitCode('123');

  expect(screen.getByText(/Indiquez les six chiffres/)).toBeOnTheScreen();
  expect(auth.signIn).not.toHaveBeenCalled();
});

it('accepts a code received earlier without sending another', async () => {
  const { auth } = await renderAccount();
  await type('Adresse e-mail', EMAIL);
  await press('J’ai déjà un code');

  await submitCode('123456');

  expect(screen.getByRole('button', { name: 'Se déconnecter' })).toBeOnTheScreen();
  expect(auth.requestCode).not.toHaveBeenCalled();
});

it('says that the account remains when the session had expired', async () => {
  const { auth } = await renderAccount(EMAIL);
  auth.deleteAccount.mockImplementation(async () => {
    await auth.signOut();
    throw new ApiError('invalid_token');
  });
  await press('Supprimer mon compte');

  await fireEventAsync.press(await screen.findByText('Supprimer définitivement'));

  expect(screen.getByText('Votre compte n’a pas été supprimé')).toBeOnTheScreen();
});
