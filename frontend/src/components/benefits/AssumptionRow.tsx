import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

interface Props {
  text: string;
  onPress: () => void;
}

const AssumptionRow = ({ text, onPress }: Props) => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <Touchable onPress={onPress} style={[styles.row, !isCompact && styles.wideRow]}>
      <AppText variant="caption" style={!isCompact && styles.wideText}>
        {text}
      </AppText>
      <AppText variant="captionStrong" color="link">
        {t('actions.edit')}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, columnGap: spacing.md },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  wideText: { flex: 1 },
});

export default AssumptionRow;
