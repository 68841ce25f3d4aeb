import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SENDER_FIELD_NAMES } from '../../domain/letters/getLetterSender';
import { parseAnswer } from '../../domain/profile/parseAnswer';
import { getField } from '../../domain/profile/registry';
import { useToday } from '../../hooks/useToday';
import { saveAnswers, useProfile } from '../../stores/profileStore';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

interface Props {
  onClose: () => void;
}

/** Asks for the sender's name and address at once, and saves them to the file. */
const SenderSheet = ({ onClose }: Props) => {
  const { t } = useTranslation(['claims', 'common']);
  const profile = useProfile();
  const today = useToday();
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const fields = SENDER_FIELD_NAMES.map(name => {
    const text = texts[name] ?? profile[name] ?? '';
    return { name, text, answer: parseAnswer(name, text, today) };
  });

  const handleSubmit = () => {
    const entries = fields.flatMap(({ name, answer }) =>
      answer.isValid ? [[name, answer.value]] : []
    );
    if (entries.length < fields.length) return setIsSubmitted(true);
    saveAnswers(Object.fromEntries(entries));
    onClose();
  };

  return (
    <Sheet hasInput title={t('letter.sender')} onClose={onClose}>
      <AppText variant="caption" color="textSecondary">
        {t('letter.senderHint')}
      </AppText>
      {fields.map(({ name, text, answer }) => (
        <TextField
          key={name}
          label={getField(name).label}
          error={isSubmitted && !answer.isValid ? answer.message : undefined}
          inputMode={name === 'postcode' ? 'numeric' : 'text'}
          autoCapitalize="words"
          autoCorrect={false}
          value={text}
          onChangeText={newText => setTexts({ ...texts, [name]: newText })}
        />
      ))}
      <Button label={t('common:actions.save')} onPress={handleSubmit} />
    </Sheet>
  );
};

export default SenderSheet;
