import { z } from 'zod';

import { isoDateSchema } from '../content/commonSchema';
import { formatNumericDate } from '../text/formatDate';
import { formatEuros } from '../text/formatNumber';
import { parseAmount, type AmountError } from '../text/parseAmount';
import { parseDate, type DateError } from '../text/parseDate';

const AGENCY_SENDERS = ['caf', 'france_travail', 'cpam', 'crous'] as const;
export const SENDERS = [...AGENCY_SENDERS, 'landlord', 'bank'] as const;

/** What the server read on a photographed letter, with the user's corrections. */
export const letterDetailsSchema = z.object({
  /** A sender that a newer server knows and this app does not is read as unknown. */
  sender: z.enum(SENDERS).nullable().catch(null),
  amount: z.number().nullable(),
  deadline: isoDateSchema.nullable(),
  isSuspectedScam: z.boolean(),
});

export type LetterDetails = z.infer<typeof letterDetailsSchema>;
export type Sender = (typeof SENDERS)[number];

export interface LetterForm {
  sender: Sender | 'other';
  amount: string;
  deadline: string;
}

export interface LetterFormErrors {
  amount?: AmountError;
  deadline?: DateError;
}

type LetterFormResult =
  { isValid: true; letter: LetterDetails } | { isValid: false; errors: LetterFormErrors };

const EMPTY_VALUE = { isValid: true, value: null } as const;

export const isAgency = (sender: Sender | null): boolean =>
  AGENCY_SENDERS.some(agency => agency === sender);

export const buildLetterForm = ({ sender, amount, deadline }: LetterDetails): LetterForm => ({
  sender: sender ?? 'other',
  amount: amount === null ? '' : formatEuros(amount).replace(/\s€$/, ''),
  deadline: deadline === null ? '' : formatNumericDate(deadline),
});

/** An empty field means that the letter states no such value. */
export const readLetterForm = (form: LetterForm): LetterFormResult => {
  const amount = form.amount.trim() === '' ? EMPTY_VALUE : parseAmount(form.amount);
  const deadline = form.deadline.trim() === '' ? EMPTY_VALUE : parseDate(form.deadline);

  if (!amount.isValid || !deadline.isValid) {
    const errors = {
      amount: amount.isValid ? undefined : amount.error,
      deadline: deadline.isValid ? undefined : deadline.error,
    };
    return { isValid: false, errors };
  }

  const sender = form.sender === 'other' ? null : form.sender;
  return {
    isValid: true,
    letter: { sender, amount: amount.value, deadline: deadline.value, isSuspectedScam: false },
  };
};
