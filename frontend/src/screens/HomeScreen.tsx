import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CardErrorBoundary from '../components/app/CardErrorBoundary';
import DailyQuestionCard from '../components/assistant/DailyQuestionCard';
import MoneyOwedSection from '../components/claims/MoneyOwedSection';
import IconButton from '../components/common/IconButton';
import IconLine from '../components/common/IconLine';
import TabScreen from '../components/common/TabScreen';
import RightsUpdates from '../components/followUp/RightsUpdates';
import EstimateCard from '../components/home/EstimateCard';
import QuestionnairePrompt from '../components/home/QuestionnairePrompt';
import NextProceduresSection from '../components/tracker/NextProceduresSection';
import { useProfileStore } from '../stores/profileStore';

const HomeScreen = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const firstName = useProfileStore(state => state.profile.firstNames?.split(/[ ,]/)[0]);
  const isCompleted = useProfileStore(state => state.isQuestionnaireCompleted);

  return (
    <TabScreen
      title={firstName ? t('namedGreeting', { name: firstName }) : t('greeting')}
      headerRight={
        <IconButton
          icon="user"
          fill="surface"
          label={t('account')}
          onPress={() => navigation.navigate('Account')}
        />
      }
    >
      <CardErrorBoundary>
        {isCompleted ? <EstimateCard /> : <QuestionnairePrompt />}
      </CardErrorBoundary>
      <CardErrorBoundary>
        <RightsUpdates />
      </CardErrorBoundary>
      <CardErrorBoundary>
        <NextProceduresSection />
      </CardErrorBoundary>
      <CardErrorBoundary>
        <MoneyOwedSection />
      </CardErrorBoundary>
      <CardErrorBoundary isSilent>
        <DailyQuestionCard />
      </CardErrorBoundary>
      <IconLine isCaption icon="info" iconColor="textSecondary" text={t('disclaimer')} />
    </TabScreen>
  );
};

export default HomeScreen;
