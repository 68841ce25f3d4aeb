import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import type { Conversation } from '../../hooks/assistant/useConversation';
import type { Photo } from '../../services/cameraService';
import { useDraftText } from '../../stores/draftStore';
import { useTheme } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import Button from '../common/Button';
import IconLine from '../common/IconLine';
import SendStatus from './SendStatus';

interface Props {
  photo: Photo;
  conversation: Conversation;
  onRetake: () => void;
  onSent: () => void;
}

/** Says exactly what will be sent. Nothing leaves the phone before « Envoyer ». */
const PhotoPreview = ({ photo, conversation, onRetake, onSent }: Props) => {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();
  const question = useDraftText(conversation.topicId).trim();
  const sendOptions = { photo, onSent };

  return (
    <>
      <Image
        accessible
        aria-label={t('photo.previewLabel')}
        source={{ uri: photo.uri }}
        resizeMode="contain"
        style={[styles.image, { backgroundColor: colors.surfaceTint }]}
      />
      <IconLine isCaption icon="upload" text={t('photo.sentContent')} />
      {question !== '' && (
        <IconLine isCaption icon="message-circle" text={t('photo.sentQuestion', { question })} />
      )}
      <IconLine isCaption icon="shield" text={t('photo.retention')} />
      <SendStatus conversation={conversation} sendOptions={sendOptions} />
      <Button
        label={t('photo.send')}
        isBusy={conversation.isSending}
        onPress={() => conversation.sendQuestion(sendOptions)}
      />
      {!conversation.isSending && (
        <Button variant="tertiary" label={t('photo.retake')} onPress={onRetake} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  image: { width: '100%', height: 260, borderRadius: radius.control },
});

export default PhotoPreview;
