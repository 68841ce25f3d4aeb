import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import QuestionSheet from '../../../src/components/profile/QuestionSheet';
import { EMPTY_PROFILE } from '../../../src/domain/profile/registry';
import { useProfileStore } from '../../../src/stores/profileStore';
import { renderWithServices } from '../../support/renderWithServices';

const getProfile = () => useProfileStore.getState().profile;
const pressButton = name => fireEventAsync.press(screen.getByRole('button', { name }));
const choose = name => fireEventAsync.press(screen.getByRole('radio', { name }));
const fill = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);
const getIncomeInput = () => screen.getByDisplayValue(/.*/);

const openSheet = async (field, answers = {}) => {
  useProfileStore.setState({ profile: { ...EMPTY_PROFILE, ...answers } });
  const onClose = jest.fn();
  await renderWithServices(<QuestionSheet fields={[field]} onClose={onClose} />);
  await screen.findByRole('button', { name: 'Enregistrer' });
  return onClose;
};

it('pitfall 11: keeps an amount as typed, one character at a time', async () => {
  await openSheet('monthlyNetIncome');

  await userEvent.type(getIncomeInput(), '670,06');
  await pressButton('Enregistrer');

  expect(getIncomeInput()).toHaveDisplayValue('670,06');
  expect(getProfile().monthlyNetIncome).toBe(670.06);
});

it('keeps the previous answer and the text when the text is not an amount', async () => {
  const onClose = await openSheet('monthlyNetIncome', { monthlyNetIncome: 900 });

  await fireEventAsync.changeText(getIncomeInput(), 'mille');
  await pressButton('Enregistrer');

  expect(screen.getByText(/en chiffres/)).toBeOnTheScreen();
  expect(getIncomeInput()).toHaveDisplayValue('mille');
  expect(getProfile().monthlyNetIncome).toBe(900);
  expect(onClose).not.toHaveBeenCalled();
});

it('spreads a pasted birth date over its three fields', async () => {
  await openSheet('birthDate');

  await fill('Jour', '14 mai 1996');
  await pressButton('Enregistrer');

  expect(getProfile().birthDate).toBe('1996-05-14');
});

it('asks the question that an answer opens', async () => {
  await openSheet('postcode');

  await fireEventAsync.changeText(screen.getByDisplayValue(''), '13330');
  await pressButton('Enregistrer');

  expect(screen.getByRole('radio', { name: 'La Barben' })).not.toBeChecked();
});

it('stores « no children » as an empty list', async () => {
  await openSheet('children');

  await choose('Non');
  await pressButton('Enregistrer');

  expect(getProfile().children).toEqual([]);
});

it('refuses a child born in the future', async () => {
  await openSheet('children');

  await choose('Oui');
  await fill('Mois', '3');
  await fill('Année', '2027');
  await pressButton('Enregistrer');

  expect(screen.getByText(/dans le futur/)).toBeOnTheScreen();
  expect(getProfile().children).toBeNull();
});
