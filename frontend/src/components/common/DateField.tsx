import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatNumericDate } from '../../domain/text/formatDate';
import { parseDate } from '../../domain/text/parseDate';
import { spacing } from '../../styles/tokens';
import AppText from './AppText';
import Field, { type FieldProps } from './Field';
import IconButton from './IconButton';
import InputBox from './InputBox';
import MonthCalendar from './MonthCalendar';

interface Props extends FieldProps {
  /** The text as typed; read it with `parseDate` on submit. */
  value: string;
  onChangeText: (text: string) => void;
}

/** A nearby date, typed or picked in a calendar. */
const DateField = ({ value, onChangeText, ...fieldProps }: Props) => {
  const { t } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const parsed = parseDate(value);

  const handleSelect = (date: string) => {
    onChangeText(formatNumericDate(date));
    setIsCalendarOpen(false);
  };

  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        <View style={styles.input}>
          <InputBox
            aria-label={fieldProps.label}
            placeholder={t('date.placeholder')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            isInvalid={fieldProps.error !== undefined}
            value={value}
            onChangeText={onChangeText}
          />
        </View>
        <IconButton
          icon="calendar"
          color="link"
          fill="surfaceTint"
          label={t(isCalendarOpen ? 'date.closeCalendar' : 'date.openCalendar')}
          onPress={() => setIsCalendarOpen(!isCalendarOpen)}
        />
      </View>
      {parsed.isValid && (
        <AppText variant="caption" color="textSecondary">
          {formatDate(parsed.value)}
        </AppText>
      )}
      {isCalendarOpen && (
        <MonthCalendar
          selectedDate={parsed.isValid ? parsed.value : null}
          onSelect={handleSelect}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1 },
});

export default DateField;
