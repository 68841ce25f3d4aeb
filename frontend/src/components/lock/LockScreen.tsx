import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import CenteredPage from '../app/CenteredPage';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Icon from '../common/Icon';

interface Props {
  hasFailed: boolean;
  onUnlock: () => void;
}

const DISC_SIZE = 96;

const LockScreen = ({ hasFailed, onUnlock }: Props) => {
  const { t } = useTranslation('lock');
  const { colors } = useTheme();
  // By default, the back button would close the hidden screen.
  useBackButton(() => BackHandler.exitApp());

  return (
    <View role="dialog" aria-modal aria-label={t('screen.title')} style={styles.dialog}>
      <CenteredPage>
        <View style={styles.heading}>
          <View style={[styles.disc, { backgroundColor: colors.hero }]}>
            <Icon name="lock" color="onHero" size={44} />
          </View>
          <AppText variant="title" role="heading" aria-level={1} style={styles.text}>
            {t('screen.title')}
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {t('screen.message')}
          </AppText>
        </View>
        {hasFailed && <Banner tone="danger" message={t('failed')} />}
        <Button label={t('screen.unlock')} onPress={onUnlock} />
      </CenteredPage>
    </View>
  );
};

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  heading: { alignItems: 'center', gap: spacing.md },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  text: { textAlign: 'center' },
});

export default LockScreen;
