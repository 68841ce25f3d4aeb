import TopicView from '../../components/assistant/TopicView';
import Screen from '../../components/common/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useTopicStore } from '../../stores/topicStore';

const TopicScreen = ({ route }: ScreenProps<'Topic'>) => {
  const topic = useTopicStore(({ topics }) => topics.find(({ id }) => id === route.params.topicId));

  // A deleted topic's screen stays mounted during the transition back.
  return topic ? <TopicView key={topic.id} topic={topic} /> : <Screen />;
};

export default TopicScreen;
