import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../styles/tokens';
import AppText from './AppText';

interface Props {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** One line of a calculation. */
const ValueRow = ({ label, value, isTotal = false }: Props) => {
  const isCompact = useIsCompact();

  return (
    <View accessible style={[styles.row, !isCompact && styles.wideRow]}>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'caption'}
        color={isTotal ? 'textPrimary' : 'textSecondary'}
        style={!isCompact && styles.wideLabel}
      >
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'captionStrong'}
        isTabular
        style={!isCompact && styles.wideValue}
      >
        {value}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, columnGap: spacing.lg },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  wideLabel: { flex: 1 },
  wideValue: { maxWidth: '50%', textAlign: 'right' },
});

export default ValueRow;
