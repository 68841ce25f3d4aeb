import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseAmount } from '../../domain/text/parseAmount';
import AmountField from '../common/AmountField';
import type { TextFieldProps } from '../common/TextField';

const MAX_TEXT_LENGTH = 30;
/** « 1 2 » is invalid only until the user has finished typing « 1 250 ». */
const PARTIAL_AMOUNT = /^\d{1,3}\s\d{0,2}$/;

/** An amount without a submit button: its error shows as it is typed. Blank is allowed. */
const LiveAmountField = ({ value = '', ...fieldProps }: TextFieldProps) => {
  const { t } = useTranslation();
  const [submittedValue, setSubmittedValue] = useState('');
  const amount = parseAmount(value);
  const isIncomplete = PARTIAL_AMOUNT.test(value) && value !== submittedValue;
  const error = amount.isValid || isIncomplete || value.trim() === '' ? null : amount.error;

  return (
    <AmountField
      {...fieldProps}
      value={value}
      maxLength={MAX_TEXT_LENGTH}
      error={error === null ? undefined : t(`inputErrors.${error}`)}
      onEndEditing={() => setSubmittedValue(value)}
    />
  );
};

export default LiveAmountField;
