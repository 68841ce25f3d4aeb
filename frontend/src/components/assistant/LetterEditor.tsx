import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildLetterForm,
  readLetterForm,
  SENDERS,
  type LetterDetails,
  type LetterForm,
  type LetterFormErrors,
} from '../../domain/assistant/letterDetails';
import AmountField from '../common/AmountField';
import Button from '../common/Button';
import ChoiceField from '../common/ChoiceField';
import DateField from '../common/DateField';
import Sheet from '../common/Sheet';

interface Props {
  letter: LetterDetails;
  onSave: (letter: LetterDetails) => void;
  onClose: () => void;
}

const SENDER_CHOICES = [...SENDERS, 'other'] as const;

const LetterEditor = ({ letter, onSave, onClose }: Props) => {
  const { t } = useTranslation(['assistant', 'common']);
  const [form, setForm] = useState(() => buildLetterForm(letter));
  const [errors, setErrors] = useState<LetterFormErrors>({});
  const updateForm = (changes: Partial<LetterForm>) => setForm({ ...form, ...changes });

  const handleSave = () => {
    const result = readLetterForm(form);
    if (!result.isValid) return setErrors(result.errors);
    onSave(result.letter);
    onClose();
  };

  return (
    <Sheet hasInput title={t('letter.editorTitle')} onClose={onClose}>
      <ChoiceField
        label={t('letter.sender')}
        options={SENDER_CHOICES.map(value => ({ value, label: t(`letter.senders.${value}`) }))}
        value={form.sender}
        onChange={sender => updateForm({ sender })}
      />
      <AmountField
        label={t('letter.amount')}
        hint={t('letter.amountHint')}
        error={errors.amount && t(`common:inputErrors.${errors.amount}`)}
        value={form.amount}
        onChangeText={amount => updateForm({ amount })}
      />
      <DateField
        label={t('letter.deadline')}
        hint={t('letter.deadlineHint')}
        error={errors.deadline && t(`common:inputErrors.${errors.deadline}`)}
        value={form.deadline}
        onChangeText={deadline => updateForm({ deadline })}
      />
      <Button label={t('common:actions.save')} onPress={handleSave} />
    </Sheet>
  );
};

export default LetterEditor;
