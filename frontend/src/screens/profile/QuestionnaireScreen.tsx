import { useTranslation } from 'react-i18next';

import Button from '../../components/common/Button';
import ScreenFrame from '../../components/common/ScreenFrame';
import ScreenTitle from '../../components/common/ScreenTitle';
import AnswerRows from '../../components/profile/AnswerRows';
import QuestionHeader from '../../components/profile/QuestionHeader';
import QuestionPage from '../../components/profile/QuestionPage';
import { useQuestionnaire } from '../../hooks/profile/useQuestionnaire';
import { useQuestionSheet } from '../../hooks/profile/useQuestionSheet';
import type { ScreenProps } from '../../navigation/routes';
import { completeQuestionnaire } from '../../stores/profileStore';

const QuestionnaireScreen = ({ navigation }: ScreenProps<'Questionnaire'>) => {
  const { t } = useTranslation('profile');
  const { screen, screens, advance, goBack } = useQuestionnaire();
  const { askQuestions, questionSheet } = useQuestionSheet();

  if (screen) {
    const { id, fields, sectionTitle, progress, sectionProgress } = screen;
    const header = (
      <QuestionHeader
        title={sectionTitle}
        progress={progress}
        sectionProgress={sectionProgress}
        onBack={goBack}
      />
    );
    return <QuestionPage key={id} header={header} fields={fields} onAdvance={advance} />;
  }

  const showResults = () => {
    completeQuestionnaire();
    navigation.popTo('Results');
  };

  return (
    <ScreenFrame
      header={<QuestionHeader title={t('summary.header')} progress={1} onBack={goBack} />}
      footer={<Button label={t('summary.showResults')} onPress={showResults} />}
    >
      <ScreenTitle title={t('summary.title')} subtitle={t('summary.subtitle')} />
      <AnswerRows fields={screens.flatMap(({ fields }) => fields)} onEdit={askQuestions} />
      {questionSheet}
    </ScreenFrame>
  );
};

export default QuestionnaireScreen;
