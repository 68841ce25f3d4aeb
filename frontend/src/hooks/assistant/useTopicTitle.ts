import { useTranslation } from 'react-i18next';

import { getMainExchange, type Topic } from '../../domain/assistant/topic';
import { useRelease } from '../../stores/contentStore';

const MAX_TITLE_LENGTH = 60;

const shortenText = (text: string): string => {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_TITLE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_TITLE_LENGTH).join('') + ellipsis;
};

/** The title of the sheet that answered, or else the start of the question. */
export const useTopicTitle = (topic: Topic): string => {
  const { t } = useTranslation('assistant');
  const { sheets } = useRelease();
  const exchange = getMainExchange(topic);
  const sheet = sheets[exchange?.answer?.sourceIds[0] ?? ''];

  return sheet?.title ?? shortenText(exchange?.question || t('photo.attached'));
};
