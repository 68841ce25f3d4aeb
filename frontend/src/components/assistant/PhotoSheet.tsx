import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../hooks/assistant/useConversation';
import type { PhotoCapture } from '../../hooks/assistant/usePhotoCapture';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import PermissionSheet from '../common/PermissionSheet';
import Sheet from '../common/Sheet';
import PhotoPreview from './PhotoPreview';
import ProgressLine from './ProgressLine';

interface Props {
  capture: PhotoCapture;
  conversation: Conversation;
}

const PhotoSheet = ({ capture, conversation }: Props) => {
  const { t } = useTranslation('assistant');
  const { state, showSources, capturePhoto, closeCapture } = capture;
  if (state.step === 'closed') return null;

  // Closing deletes the photo, which neither a running upload nor a retry could then read.
  const handleClose = () => {
    if (conversation.isSending) return;
    conversation.clearErrors();
    closeCapture();
  };
  const handleRetake = () => {
    conversation.clearErrors();
    showSources();
  };

  if (state.step === 'denied') {
    return (
      <PermissionSheet
        title={t('photo.denied.title')}
        reason={t('photo.denied.message')}
        alternativeLabel={t('typeInstead')}
        onClose={closeCapture}
      />
    );
  }

  return (
    <Sheet
      title={t(state.step === 'preview' ? 'photo.previewTitle' : 'photo.title')}
      hasInput={state.step !== 'source'}
      onClose={handleClose}
    >
      {state.step === 'source' && (
        <>
          {state.error && <Banner tone="danger" message={t(`photo.errors.${state.error}`)} />}
          <AppText>{t('photo.advice')}</AppText>
          <Button icon="camera" label={t('photo.take')} onPress={() => capturePhoto('camera')} />
          <Button
            variant="secondary"
            icon="image"
            label={t('photo.choose')}
            onPress={() => capturePhoto('library')}
          />
        </>
      )}
      {state.step === 'preparing' && <ProgressLine text={t('photo.preparing')} />}
      {state.step === 'preview' && (
        <PhotoPreview
          photo={state.photo}
          conversation={conversation}
          onRetake={handleRetake}
          onSent={closeCapture}
        />
      )}
    </Sheet>
  );
};

export default PhotoSheet;
