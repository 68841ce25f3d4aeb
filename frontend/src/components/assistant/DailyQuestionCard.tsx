import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDailyQuestion } from '../../hooks/assistant/useDailyQuestion';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import ChoiceCard from '../common/ChoiceCard';
import IconLine from '../common/IconLine';
import Section from '../common/Section';
import TextLink from '../common/TextLink';

const DailyQuestionCard = () => {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const dailyQuestion = useDailyQuestion();
  if (dailyQuestion === null) return null;

  const { question, answer, submitChoice } = dailyQuestion;
  const { prompt, choices, correctIndex, explanation, sheetId } = question;

  return (
    <Section title={t('daily.title')}>
      <Card>
        <AppText variant="bodyStrong">{prompt}</AppText>
        {answer === undefined && (
          <View role="radiogroup" aria-label={prompt} style={styles.choices}>
            {choices.map((choice, index) => (
              <ChoiceCard
                key={index}
                role="radio"
                label={choice}
                isSelected={false}
                onPress={() => submitChoice(index)}
              />
            ))}
          </View>
        )}
        {answer && (
          <View role="alert" style={styles.result}>
            {answer.correct ? (
              <Badge tone="success" icon="check" label={t('daily.correct')} />
            ) : (
              <>
                <Badge tone="danger" icon="x" label={t('daily.incorrect')} />
                <IconLine
                  icon="x"
                  iconColor="danger"
                  text={t('daily.ownChoice', { choice: choices[answer.choiceIndex] })}
                />
              </>
            )}
            <IconLine
              icon="check"
              iconColor="success"
              text={t('daily.correctChoice', { choice: choices[correctIndex] })}
            />
            <AppText color="textSecondary">{explanation}</AppText>
          </View>
        )}
        {answer && (
          <TextLink
            icon="book-open"
            label={t('daily.readSheet')}
            onPress={() => navigation.navigate('FactSheet', { sheetId })}
          />
        )}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({ choices: { gap: spacing.sm }, result: { gap: spacing.md } });

export default DailyQuestionCard;
