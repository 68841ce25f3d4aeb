import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumericDate } from '../../domain/text/formatDate';
import { parsePastDate } from '../../domain/text/parseDate';
import { useInputErrorText } from '../../hooks/claims/useInputErrorText';
import { useToday } from '../../hooks/useToday';
import Button from '../common/Button';
import DateField from '../common/DateField';
import Sheet from '../common/Sheet';

interface Props {
  onSave: (sentDate: string) => void;
  onClose: () => void;
}

const SentDateSheet = ({ onSave, onClose }: Props) => {
  const { t } = useTranslation(['claims', 'common']);
  const today = useToday();
  const getErrorText = useInputErrorText();
  const [text, setText] = useState(formatNumericDate(today));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const date = parsePastDate(text, today);

  return (
    <Sheet hasInput title={t('sent.title')} onClose={onClose}>
      <DateField
        label={t('sent.label')}
        hint={t('sent.hint')}
        error={isSubmitted && !date.isValid ? getErrorText(date.error) : undefined}
        value={text}
        onChangeText={setText}
      />
      <Button
        label={t('common:actions.save')}
        onPress={() => (date.isValid ? onSave(date.value) : setIsSubmitted(true))}
      />
    </Sheet>
  );
};

export default SentDateSheet;
