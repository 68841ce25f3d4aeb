import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Illustration from '../components/common/Illustration';
import ListRow from '../components/common/ListRow';
import RowGroup from '../components/common/RowGroup';
import ScreenFrame from '../components/common/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';
import { completeOnboarding } from '../stores/onboardingStore';
import { spacing } from '../styles/tokens';

const OnboardingScreen = ({ navigation }: ScreenProps<'Onboarding'>) => {
  const { t } = useTranslation('home');
  const insets = useSafeAreaInsets();

  const openRoutes = (...names: ('Tabs' | 'Questionnaire')[]) => {
    completeOnboarding();
    navigation.reset({ index: names.length - 1, routes: names.map(name => ({ name })) });
  };

  const footer = (
    <>
      <Button label={t('onboarding.start')} onPress={() => openRoutes('Tabs', 'Questionnaire')} />
      <Button variant="tertiary" label={t('onboarding.later')} onPress={() => openRoutes('Tabs')} />
    </>
  );

  return (
    <ScreenFrame header={<View style={{ height: insets.top }} />} footer={footer}>
      <View style={styles.introduction}>
        <Illustration name="purse" />
        <AppText variant="heading" color="link">
          {t('appName')}
        </AppText>
        <AppText variant="title" role="heading" isCentered>
          {t('onboarding.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('onboarding.subtitle')}
        </AppText>
      </View>
      <RowGroup>
        <ListRow
          icon="info"
          title={t('onboarding.independentTitle')}
          caption={t('onboarding.independentCaption')}
        />
        <ListRow
          icon="lock"
          title={t('onboarding.privateTitle')}
          caption={t('onboarding.privateCaption')}
        />
      </RowGroup>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xxl },
});

export default OnboardingScreen;
