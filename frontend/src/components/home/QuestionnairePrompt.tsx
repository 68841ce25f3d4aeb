import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useProfileStore } from '../../stores/profileStore';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';

const QuestionnairePrompt = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isStarted = useProfileStore(state =>
    Object.values(state.profile).some(answer => answer !== null)
  );

  return (
    <Card>
      <EmptyState illustration="purse" title={t('prompt.title')} message={t('prompt.message')}>
        <Button
          label={t(isStarted ? 'prompt.resume' : 'prompt.start')}
          onPress={() => navigation.navigate('Questionnaire')}
        />
      </EmptyState>
    </Card>
  );
};

export default QuestionnairePrompt;
