import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addToDate } from '../../domain/calendar';
import { countDaysBetween } from '../../domain/elapsedTime';
import { formatDate, formatMonth } from '../../domain/text/formatDate';
import { useToday } from '../../hooks/useToday';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from './AppText';
import Card from './Card';
import IconButton from './IconButton';
import Touchable from './Touchable';

interface Props {
  selectedDate: string | null;
  onSelect: (date: string) => void;
}

/** A seventh, rounded down so that a week always fits on one line. */
const CELL_WIDTH_PERCENT = 14.28;

const listMonthDates = (firstDate: string): string[] => {
  const dayCount = countDaysBetween(firstDate, addToDate(firstDate, { months: 1 }));
  return Array.from({ length: dayCount }, (_, days) => addToDate(firstDate, { days }));
};

/** UI Kitten's Calendar is not used: its days and arrows have no role or label. */
const MonthCalendar = ({ selectedDate, onSelect }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const [firstDate, setFirstDate] = useState(`${(selectedDate ?? today).slice(0, 7)}-01`);
  const leadingCellCount = DateTime.fromISO(firstDate).weekday - 1;
  const shiftMonth = (months: number) => setFirstDate(addToDate(firstDate, { months }));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('date.previousMonth')}
          onPress={() => shiftMonth(-1)}
        />
        <AppText variant="bodyStrong" aria-live="polite" isCentered style={styles.month}>
          {formatMonth(firstDate)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('date.nextMonth')}
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {[...t('date.weekdayInitials')].map((initial, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.cell}
          >
            {initial}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${leadingCellCount * CELL_WIDTH_PERCENT}%` }} />
        {listMonthDates(firstDate).map(date => (
          <Touchable
            key={date}
            aria-label={formatDate(date)}
            onPress={() => onSelect(date)}
            style={[
              styles.cell,
              styles.day,
              date === today && { backgroundColor: colors.surfaceTint },
              date === selectedDate && { backgroundColor: colors.link },
            ]}
          >
            <AppText
              color={date === selectedDate ? 'surface' : 'textPrimary'}
              maxFontSizeMultiplier={1.4}
            >
              {Number(date.slice(8))}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.xs, gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${CELL_WIDTH_PERCENT}%`, minWidth: 0 },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});

export default MonthCalendar;
