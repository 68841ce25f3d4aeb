import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { Topic } from '../../domain/assistant/topic';
import { useConversation } from '../../hooks/assistant/useConversation';
import { useQuotaLabel } from '../../hooks/assistant/useQuotaLabel';
import { useTopicTitle } from '../../hooks/assistant/useTopicTitle';
import { spacing } from '../../styles/tokens';
import Screen from '../common/Screen';
import Composer from './Composer';
import DeleteTopicButton from './DeleteTopicButton';
import ExchangeView from './ExchangeView';

interface Props {
  topic: Topic;
}

const TopicView = ({ topic }: Props) => {
  const { t } = useTranslation('assistant');
  const title = useTopicTitle(topic);
  const quotaLabel = useQuotaLabel();
  const conversation = useConversation(topic.id);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const revealedCount = useRef(1);
  const { exchanges, serverId } = topic;

  // A reply is read from its start, so the view scrolls to the new question, not to the end.
  const revealExchange = ({ nativeEvent }: LayoutChangeEvent) => {
    if (revealedCount.current === exchanges.length) return;
    revealedCount.current = exchanges.length;
    scrollRef.current?.scrollTo({
      y: nativeEvent.layout.y - spacing.md,
      animated: !isMotionReduced,
    });
  };

  return (
    <Screen
      title={serverId === null ? t('topic.untitled') : title}
      subtitle={serverId === null ? quotaLabel : t('topic.freeFollowUps')}
      scrollRef={scrollRef}
      headerRight={!conversation.isSending && <DeleteTopicButton topicId={topic.id} />}
      footer={
        <Composer
          conversation={conversation}
          placeholder={t(serverId === null ? 'composer.rephrase' : 'composer.followUp')}
        />
      }
    >
      {exchanges.map(exchange =>
        exchange === exchanges.at(-1) ? (
          <ExchangeView
            key={exchange.id}
            exchange={exchange}
            onLayout={revealExchange}
            onChooseSheet={sheetId => conversation.chooseSheet(exchange.id, sheetId)}
          />
        ) : (
          <ExchangeView key={exchange.id} exchange={exchange} />
        )
      )}
    </Screen>
  );
};

export default TopicView;
