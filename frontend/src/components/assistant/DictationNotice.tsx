import { useTranslation } from 'react-i18next';

import type { Dictation } from '../../hooks/assistant/useDictation';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import PermissionSheet from '../common/PermissionSheet';
import Sheet from '../common/Sheet';

interface Props {
  dictation: Dictation;
}

/** The recording indicator, or the reason why dictation is not running. */
const DictationNotice = ({ dictation: { status, downloadModel, clearStatus } }: Props) => {
  const { t } = useTranslation('assistant');
  if (status === 'idle') return null;

  const title = t(`dictation.${status}.title`);
  const message = t(`dictation.${status}.message`);

  switch (status) {
    case 'listening':
      return <Banner tone="success" icon="mic" title={title} message={message} />;
    case 'downloading':
      return <Banner tone="info" icon="download" title={title} message={message} />;
    case 'no_speech':
    case 'failed':
      return <Banner tone="warning" icon="mic-off" title={title} message={message} />;
    case 'denied':
      return (
        <PermissionSheet
          title={title}
          reason={message}
          alternativeLabel={t('typeInstead')}
          onClose={clearStatus}
        />
      );
    case 'model_missing':
    case 'unsupported':
      return (
        <Sheet title={title} onClose={clearStatus}>
          <AppText>{message}</AppText>
          {status === 'model_missing' && (
            <Button icon="download" label={t('dictation.download')} onPress={downloadModel} />
          )}
          <Button variant="secondary" label={t('typeInstead')} onPress={clearStatus} />
        </Sheet>
      );
  }
};

export default DictationNotice;
