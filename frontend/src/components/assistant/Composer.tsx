import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { countCharacters, MAX_QUESTION_LENGTH } from '../../domain/assistant/topic';
import { formatNumber } from '../../domain/text/formatNumber';
import type { Conversation } from '../../hooks/assistant/useConversation';
import { useDictation } from '../../hooks/assistant/useDictation';
import { usePhotoCapture } from '../../hooks/assistant/usePhotoCapture';
import { useIsCompact } from '../../hooks/useIsCompact';
import { updateDraft, useDraftText } from '../../stores/draftStore';
import { spacing } from '../../styles/tokens';
import Button from '../common/Button';
import Field from '../common/Field';
import IconButton from '../common/IconButton';
import InputBox from '../common/InputBox';
import TextLink from '../common/TextLink';
import DictationNotice from './DictationNotice';
import PhotoSheet from './PhotoSheet';
import SendStatus from './SendStatus';

interface Props {
  conversation: Conversation;
  placeholder: string;
}

/** With large text, a notice scrolls instead of pushing the input bar off the screen. */
const MAX_NOTICE_HEIGHT_RATIO = 0.25;

/** The input bar: a question is typed, dictated or photographed. */
const Composer = ({ conversation, placeholder }: Props) => {
  const { t } = useTranslation('assistant');
  const { topicId, isSending, inputError, clearErrors } = conversation;
  const text = useDraftText(topicId);
  const dictation = useDictation(topicId);
  const capture = usePhotoCapture();
  const isCompact = useIsCompact();
  const maxNoticeHeight = useWindowDimensions().height * MAX_NOTICE_HEIGHT_RATIO;
  const isListening = dictation.status === 'listening';

  const clearNotices = () => {
    clearErrors();
    dictation.clearStatus();
  };
  const handleChangeText = (newText: string) => {
    updateDraft(topicId, newText === '' ? { text: '', isDictated: false } : { text: newText });
    clearNotices();
  };
  const handleSend = () => {
    clearNotices();
    conversation.sendQuestion();
  };
  const handlePhoto = () => {
    clearNotices();
    Keyboard.dismiss();
    if (conversation.checkPhotoAllowed()) capture.showSources();
  };
  const handleDictate = () => {
    clearNotices();
    void dictation.startDictation();
  };

  const error =
    inputError === null
      ? undefined
      : t(`inputErrors.${inputError}`, {
          length: formatNumber(countCharacters(text)),
          limit: formatNumber(MAX_QUESTION_LENGTH),
        });

  return (
    <View style={styles.composer}>
      <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight: maxNoticeHeight }}>
        {capture.state.step === 'closed' && <SendStatus conversation={conversation} />}
        <DictationNotice dictation={dictation} />
      </ScrollView>
      <Field isLabelHidden label={t('composer.label')} error={error}>
        <View style={styles.inputRow}>
          <View style={styles.inputBox}>
            <InputBox
              multiline
              aria-label={t('composer.label')}
              placeholder={placeholder}
              readOnly={isSending || isListening}
              isInvalid={error !== undefined}
              value={text}
              onChangeText={handleChangeText}
              style={styles.input}
            />
          </View>
          {!isListening && (
            <IconButton
              icon="arrow-up"
              color="onAccent"
              fill="accent"
              label={t('composer.send')}
              onPress={handleSend}
            />
          )}
        </View>
      </Field>
      {isListening && (
        <Button icon="square" label={t('dictation.stop')} onPress={dictation.stopDictation} />
      )}
      {!isListening && !isSending && (
        <View style={styles.tools}>
          <TextLink
            icon="camera"
            label={t(isCompact ? 'composer.shortPhoto' : 'composer.photo')}
            onPress={handlePhoto}
          />
          <TextLink icon="mic" label={t('composer.dictate')} onPress={handleDictate} />
        </View>
      )}
      <PhotoSheet capture={capture} conversation={conversation} />
    </View>
  );
};

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inputBox: { flex: 1 },
  input: { maxHeight: 120 },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});

export default Composer;
