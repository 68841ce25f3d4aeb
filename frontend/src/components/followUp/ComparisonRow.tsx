import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

interface Props {
  label: string;
  before: string;
  after: string;
  isTotal?: boolean;
}

const ComparisonRow = ({ label, before, after, isTotal = false }: Props) => {
  const { t } = useTranslation('followUp');
  const isChanged = before !== after;

  return (
    <View
      accessible
      role="group"
      aria-label={t(isChanged ? 'comparison.changedRow' : 'comparison.sameRow', {
        label,
        before,
        after,
      })}
      style={styles.row}
    >
      <AppText variant={isTotal ? 'bodyStrong' : 'caption'} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.values}>
        {isChanged && (
          <>
            <AppText isTabular variant="caption" color="textSecondary" style={styles.value}>
              {before}
            </AppText>
            <Icon name="arrow-right" color="textSecondary" size={16} />
          </>
        )}
        <AppText isTabular variant={isTotal ? 'bodyStrong' : 'captionStrong'} style={styles.value}>
          {after}
        </AppText>
      </View>
    </View>
  );
};

const wrappingRow = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' } as const;

const styles = StyleSheet.create({
  row: { ...wrappingRow, paddingVertical: spacing.md, columnGap: spacing.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  values: { ...wrappingRow, columnGap: spacing.xs, maxWidth: '100%' },
  value: { maxWidth: '100%' },
});

export default ComparisonRow;
