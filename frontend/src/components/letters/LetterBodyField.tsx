import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  editLetterBody,
  getLetterBody,
  isEditOutdated,
  keepLetterEdit,
  type LetterContent,
  type LetterDraft,
  MAX_LETTER_LENGTH,
} from '../../domain/letters/letter';
import { spacing, typography } from '../../styles/tokens';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import ConfirmSheet from '../common/ConfirmSheet';
import Section from '../common/Section';
import TextField from '../common/TextField';
import TextLink from '../common/TextLink';

interface Props {
  content: LetterContent;
  draft: LetterDraft;
  error?: string;
  isErrorShown: boolean;
  onChange: (draft: LetterDraft) => void;
}

const LetterBodyField = ({ content, draft, error, isErrorShown, onChange }: Props) => {
  const { t } = useTranslation('claims');
  const [contentHeight, setContentHeight] = useState(0);
  const [isRestoring, setIsRestoring] = useState(false);

  const restoreGeneratedBody = () => {
    setIsRestoring(false);
    onChange({ ...draft, edit: null });
  };

  return (
    <Section title={t('letter.text')} description={t('letter.textHint')}>
      {isEditOutdated(draft, content) && (
        <Banner
          tone={isErrorShown ? 'danger' : 'warning'}
          title={t('letter.outdatedTitle')}
          message={t('letter.outdated')}
          action={{
            label: t('letter.keepEdit'),
            onPress: () => onChange(keepLetterEdit(draft, content)),
          }}
        />
      )}
      <AppText variant="captionStrong">{t('letter.subject', { subject: content.subject })}</AppText>
      <TextField
        multiline
        isLabelHidden
        label={t('letter.text')}
        error={error}
        scrollEnabled={false}
        maxLength={MAX_LETTER_LENGTH}
        style={[styles.page, { minHeight: contentHeight }]}
        value={getLetterBody(draft, content)}
        onChangeText={body => onChange(editLetterBody(draft, content, body))}
        onContentSizeChange={event => setContentHeight(event.nativeEvent.contentSize.height)}
      />
      {draft.edit && (
        <TextLink
          icon="rotate-ccw"
          label={t('letter.restore')}
          onPress={() => setIsRestoring(true)}
        />
      )}
      {isRestoring && (
        <ConfirmSheet
          title={t('letter.restoreTitle')}
          message={t('letter.restoreMessage')}
          confirmLabel={t('letter.restore')}
          onConfirm={restoreGeneratedBody}
          onClose={() => setIsRestoring(false)}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({ page: { ...typography.caption, paddingVertical: spacing.xl } });

export default LetterBodyField;
