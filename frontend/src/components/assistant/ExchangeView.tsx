import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Exchange } from '../../domain/assistant/topic';
import { spacing } from '../../styles/tokens';
import Banner from '../common/Banner';
import LetterCard from './LetterCard';
import QuestionBubble from './QuestionBubble';
import ReplyCard from './ReplyCard';

interface Props extends Pick<ViewProps, 'onLayout'> {
  exchange: Exchange;
  onChooseSheet?: (sheetId: string) => void;
}

const ExchangeView = ({ exchange, onChooseSheet, onLayout }: Props) => {
  const { t } = useTranslation('assistant');
  const { letter, answer, candidateIds } = exchange;
  const isCovered = answer !== null || candidateIds.length > 0;

  return (
    <View onLayout={onLayout} style={styles.exchange}>
      <QuestionBubble exchange={exchange} />
      {letter?.isSuspectedScam && (
        <Banner
          tone="danger"
          icon="alert-triangle"
          title={t('scam.title')}
          message={t('scam.message')}
        />
      )}
      {letter && !letter.isSuspectedScam && isCovered && (
        <LetterCard exchange={exchange} letter={letter} />
      )}
      <ReplyCard reply={exchange} onChooseSheet={onChooseSheet} />
    </View>
  );
};

const styles = StyleSheet.create({ exchange: { gap: spacing.md } });

export default ExchangeView;
