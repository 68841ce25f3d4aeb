import { buildLetterForm, readLetterForm } from '../../../src/domain/assistant/letterDetails';

it('reads an untouched form back to the same letter', () => {
  const letter = { sender: 'caf', amount: 1284.6, deadline: '2027-02-05', isSuspectedScam: false };

  expect(readLetterForm(buildLetterForm(letter))).toEqual({ isValid: true, letter });
});

it('reads empty fields as absent values', () => {
  const { letter } = readLetterForm({ sender: 'other', amount: ' ', deadline: '' });

  expect(letter).toEqual({ sender: null, amount: null, deadline: null, isSuspectedScam: false });
});

it('names the error of each field', () => {
  const { errors } = readLetterForm({ sender: 'caf', amount: 'cent', deadline: '31/02/2027' });

  expect(errors).toEqual({ amount: 'amount_invalid', deadline: 'date_impossible' });
});
