import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { formatNumericDate } from '../../domain/text/formatDate';
import { parseDate } from '../../domain/text/parseDate';
import { spacing } from '../../styles/tokens';
import Field, { type FieldProps } from '../common/Field';
import DatePartInput from './DatePartInput';

interface Props extends FieldProps {
  /** Day, month and year as typed, joined by slashes. */
  value: string;
  onChangeText: (text: string) => void;
}

const PART_NAMES = ['day', 'month', 'year'] as const;

const BirthDateField = ({ value, onChangeText, ...fieldProps }: Props) => {
  const { t } = useTranslation('profile');
  const inputs = useRef<(TextInput | null)[]>([]);
  const parts = PART_NAMES.map((_, index) => value.split('/')[index] ?? '');

  const changePart = (partIndex: number, text: string) => {
    const pastedDate = parseDate(text);
    if (pastedDate.isValid) return onChangeText(formatNumericDate(pastedDate.value));

    onChangeText(
      parts.map((part, index) => (index === partIndex ? text.replaceAll('/', '') : part)).join('/')
    );
    const isPartComplete = /^(\d\d|\d\/)$/.test(text) && parts[partIndex + 1] === '';
    if (isPartComplete) inputs.current[partIndex + 1]?.focus();
  };

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.row}>
        {PART_NAMES.map((name, index) => (
          <DatePartInput
            key={name}
            ref={input => {
              inputs.current[index] = input;
            }}
            label={t(`dateParts.${name}`)}
            isYear={name === 'year'}
            isInvalid={fieldProps.error !== undefined}
            value={parts[index]}
            onChangeText={text => changePart(index, text)}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });

export default BirthDateField;
