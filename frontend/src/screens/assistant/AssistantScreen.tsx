import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import Composer from '../../components/assistant/Composer';
import ExampleQuestions from '../../components/assistant/ExampleQuestions';
import FreeTools from '../../components/assistant/FreeTools';
import TopicRow from '../../components/assistant/TopicRow';
import Banner from '../../components/common/Banner';
import EmptyState from '../../components/common/EmptyState';
import { screenContentStyle } from '../../components/common/ScreenFrame';
import Section from '../../components/common/Section';
import TabScreen from '../../components/common/TabScreen';
import { formatDate } from '../../domain/text/formatDate';
import { useQuota } from '../../hooks/account/useQuota';
import { useConversation } from '../../hooks/assistant/useConversation';
import { useQuotaLabel } from '../../hooks/assistant/useQuotaLabel';
import { updateDraft } from '../../stores/draftStore';
import { useTopicStore } from '../../stores/topicStore';
import { spacing } from '../../styles/tokens';

const AssistantScreen = () => {
  const { t } = useTranslation(['assistant', 'common']);
  const navigation = useNavigation();
  const topics = useTopicStore(state => state.topics);
  const { remainingTopicCount, resetDate } = useQuota();
  const quotaLabel = useQuotaLabel();
  const conversation = useConversation(null);

  // An example is not sent at once, because its answer would consume a topic.
  const insertExample = (text: string) => {
    updateDraft(null, { text, isDictated: false });
    conversation.clearErrors();
  };

  const header = (
    <View style={styles.header}>
      {remainingTopicCount === 0 && (
        <Banner
          tone="info"
          message={t('quota.exhausted', { date: formatDate(resetDate) })}
          action={{ label: t('quota.showOffers'), onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      {topics.length === 0 && remainingTopicCount !== 0 && (
        <EmptyState illustration="chat" title={t('empty')}>
          <ExampleQuestions onSelect={insertExample} />
        </EmptyState>
      )}
      <FreeTools />
      {topics.length > 0 && <Section title={t('topics')} />}
    </View>
  );

  return (
    <TabScreen
      title={t('common:tabs.assistant')}
      subtitle={quotaLabel}
      isScrollable={false}
      footer={<Composer conversation={conversation} placeholder={t('composer.newTopic')} />}
    >
      <FlatList
        data={topics}
        renderItem={({ item }) => <TopicRow topic={item} />}
        ListHeaderComponent={header}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenContentStyle, styles.list]}
      />
    </TabScreen>
  );
};

const styles = StyleSheet.create({ header: { gap: spacing.xl }, list: { gap: spacing.md } });

export default AssistantScreen;
