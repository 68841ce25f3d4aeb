import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../styles/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props {
  label: string;
  /** Null reads « Non renseigné ». */
  value: string | null;
  onPress: () => void;
  /** Defaults to « Modifier », or « Compléter » without a value. */
  actionLabel?: string;
  actionIcon?: ReactNode;
}

const SummaryRow = ({ label, value, onPress, actionLabel, actionIcon }: Props) => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <Touchable onPress={onPress} style={[styles.row, !isCompact && styles.wideRow]}>
      <View style={!isCompact && styles.wideText}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        {value === null ? (
          <AppText color="textSecondary">{t('unanswered')}</AppText>
        ) : (
          <AppText variant="bodyStrong">{value}</AppText>
        )}
      </View>
      <View style={styles.action}>
        {actionIcon}
        <AppText variant="captionStrong" color="link">
          {actionLabel ?? t(value === null ? 'actions.complete' : 'actions.edit')}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: spacing.md, rowGap: spacing.xs, columnGap: spacing.md },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  wideText: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default SummaryRow;
