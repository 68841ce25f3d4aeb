import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPercent } from '../../domain/text/formatNumber';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ProgressRing from '../common/ProgressRing';

interface Props {
  answeredCount: number;
  questionCount: number;
}

const FileProgressCard = ({ answeredCount, questionCount }: Props) => {
  const { t } = useTranslation('profile');
  const isCompact = useIsCompact();
  const progress = Math.floor((answeredCount / questionCount) * 100) / 100;

  return (
    <Card accessible style={!isCompact && styles.row}>
      <ProgressRing size={72} progress={progress}>
        <AppText variant="captionStrong" isTabular maxFontSizeMultiplier={1.1}>
          {formatPercent(progress)}
        </AppText>
      </ProgressRing>
      <View style={!isCompact && styles.text}>
        <AppText variant="bodyStrong">
          {t('file.progress', { count: answeredCount, total: questionCount })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('file.privacy')}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});

export default FileProgressCard;
