import { useNavigation } from '@react-navigation/native';
import { DateTime } from 'luxon';
import { StyleSheet } from 'react-native';

import { getMainExchange, type Exchange, type Topic } from '../../domain/assistant/topic';
import { getParisDate } from '../../domain/calendar';
import { formatDate } from '../../domain/text/formatDate';
import { useTopicTitle } from '../../hooks/assistant/useTopicTitle';
import { spacing } from '../../styles/tokens';
import Card from '../common/Card';
import type { IconName } from '../common/Icon';
import ListRow from '../common/ListRow';

interface Props {
  topic: Topic;
}

const INPUT_ICONS: Record<Exchange['inputKind'], IconName> = {
  text: 'message-circle',
  voice: 'mic',
  photo: 'camera',
};

const TopicRow = ({ topic }: Props) => {
  const navigation = useNavigation();
  const title = useTopicTitle(topic);

  return (
    <Card style={styles.card}>
      <ListRow
        icon={INPUT_ICONS[getMainExchange(topic)?.inputKind ?? 'text']}
        title={title}
        caption={formatDate(getParisDate(DateTime.fromISO(topic.updatedAt)))}
        onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });

export default TopicRow;
