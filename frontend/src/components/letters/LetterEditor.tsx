import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLetterSender } from '../../domain/letters/getLetterSender';
import {
  getLetterBody,
  isEditOutdated,
  type LetterContent,
  type LetterDraft,
  type LetterField,
  listMissingLetterFields,
} from '../../domain/letters/letter';
import { useLetterExport } from '../../hooks/letters/useLetterExport';
import { useScrollToTarget } from '../../hooks/useScrollToTarget';
import { useToday } from '../../hooks/useToday';
import { useProfile } from '../../stores/profileStore';
import { spacing } from '../../styles/tokens';
import AdviceCard from '../common/AdviceCard';
import Banner from '../common/Banner';
import Button from '../common/Button';
import Screen from '../common/Screen';
import TextField from '../common/TextField';
import LetterBodyField from './LetterBodyField';
import SenderCard from './SenderCard';

interface Props extends PropsWithChildren {
  title: string;
  content: LetterContent;
  draft: LetterDraft;
  onChangeDraft: (draft: LetterDraft) => void;
  /** Ends in `.pdf`. */
  fileName: string;
  recipientHint: string;
  referenceLabel: string;
  /** Blocks the export while an input of `children` is missing. */
  inputError?: string;
  /** What to do once the letter is written. */
  nextAction: { label: string; onPress: () => void };
}

const MAX_LINE_LENGTH = 120;
const MAX_ADDRESS_LENGTH = 300;

/** A whole screen that completes, edits and exports any letter. `children` is shown first. */
const LetterEditor = (props: Props) => {
  const { content, draft, onChangeDraft, nextAction, inputError } = props;
  const { t } = useTranslation(['claims', 'common']);
  const { scrollRef, contentRef, targetRef, scrollToTarget } = useScrollToTarget();
  const [areErrorsShown, setAreErrorsShown] = useState(false);

  const { recipient, reference } = draft;
  const sender = getLetterSender(useProfile());
  const letter = {
    ...content,
    sender,
    recipient,
    reference,
    body: getLetterBody(draft, content),
    date: useToday(),
  };
  const { status, exportLetter } = useLetterExport(letter, props.fileName);
  const missingFields = listMissingLetterFields(letter);
  const blockingField = missingFields[0] ?? (isEditOutdated(draft, content) ? 'body' : null);
  const fieldTarget = blockingField === 'body' ? 'body' : 'parties';
  const target = inputError ? 'input' : fieldTarget;

  const getError = (field: LetterField) =>
    areErrorsShown && missingFields.includes(field) ? t(`letter.missing.${field}`) : undefined;

  const handleExport = () => {
    if (blockingField === null && !inputError) return exportLetter();
    setAreErrorsShown(true);
    scrollToTarget();
  };

  const footer = (
    <>
      {areErrorsShown && inputError && <Banner tone="danger" message={inputError} />}
      {status === 'failed' && (
        <Banner
          tone="danger"
          message={t('letter.exportFailed')}
          action={{ label: t('common:actions.retry'), onPress: handleExport }}
        />
      )}
      <Button
        icon="share"
        label={t('letter.export')}
        isBusy={status === 'busy'}
        onPress={handleExport}
      />
      {status === 'exported' && <Button variant="tertiary" {...nextAction} />}
    </>
  );

  return (
    <Screen title={props.title} footer={footer} scrollRef={scrollRef}>
      <View ref={contentRef} collapsable={false} style={styles.group}>
        <View
          ref={target === 'input' ? targetRef : undefined}
          collapsable={false}
          style={styles.group}
        >
          {props.children}
        </View>
        <View
          ref={target === 'parties' ? targetRef : undefined}
          collapsable={false}
          style={styles.group}
        >
          <SenderCard
            sender={sender}
            isIncomplete={missingFields.includes('sender')}
            isErrorShown={areErrorsShown}
          />
          <TextField
            label={t('letter.recipientName')}
            hint={props.recipientHint}
            error={getError('recipientName')}
            maxLength={MAX_LINE_LENGTH}
            value={recipient.name}
            onChangeText={name => onChangeDraft({ ...draft, recipient: { ...recipient, name } })}
          />
          <TextField
            multiline
            label={t('letter.recipientAddress')}
            hint={t('letter.recipientAddressHint')}
            error={getError('recipientAddress')}
            maxLength={MAX_ADDRESS_LENGTH}
            style={styles.address}
            value={recipient.address}
            onChangeText={address =>
              onChangeDraft({ ...draft, recipient: { ...recipient, address } })
            }
          />
          <TextField
            label={t('form.optional', { label: props.referenceLabel })}
            maxLength={MAX_LINE_LENGTH}
            value={reference}
            onChangeText={text => onChangeDraft({ ...draft, reference: text })}
          />
        </View>
        <View ref={target === 'body' ? targetRef : undefined} collapsable={false}>
          <LetterBodyField
            content={content}
            draft={draft}
            error={getError('body')}
            isErrorShown={areErrorsShown}
            onChange={onChangeDraft}
          />
        </View>
        <AdviceCard title={t('letter.adviceTitle')} icon="check" text={t('letter.advice')} />
        {status !== 'exported' && <Button variant="secondary" {...nextAction} />}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({ group: { gap: spacing.xl }, address: { minHeight: 96 } });

export default LetterEditor;
