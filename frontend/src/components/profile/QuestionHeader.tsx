import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../../hooks/useBackButton';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import ProgressRing from '../common/ProgressRing';
import { columnStyle } from '../common/ScreenFrame';

interface Props {
  title: string;
  /** From 0 to 1. */
  progress: number;
  sectionProgress?: number;
  /** Returns to the previous question; without it, going back leaves the screen. */
  onBack?: () => void;
}

const QuestionHeader = ({ title, progress, sectionProgress, onBack }: Props) => {
  const { t } = useTranslation(['profile', 'common']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const close = () => navigation.goBack();
  const percent = Math.round(progress * 100);
  useBackButton(onBack ?? close);

  return (
    <View style={[columnStyle, styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.row}>
        <IconButton icon="arrow-left" label={t('common:actions.back')} onPress={onBack ?? close} />
        <View style={styles.section}>
          {sectionProgress !== undefined && <ProgressRing size={20} progress={sectionProgress} />}
          <AppText variant="captionStrong" color="textSecondary" style={styles.title}>
            {title}
          </AppText>
        </View>
        <IconButton icon="x" label={t('common:actions.close')} onPress={close} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.surfaceTint }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.progress }]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  section: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  track: { borderRadius: radius.full },
  bar: { height: 6, minWidth: 6, borderRadius: radius.full },
});

export default QuestionHeader;
