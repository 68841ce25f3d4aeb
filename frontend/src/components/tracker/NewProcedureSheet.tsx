import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LABEL_LENGTH } from '../../domain/deadlines/readDeadlineForm';
import { useStartProcedure } from '../../hooks/tracker/useStartProcedure';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

interface Props {
  onClose: () => void;
}

const NewProcedureSheet = ({ onClose }: Props) => {
  const { t } = useTranslation('tracker');
  const openNewProcedure = useStartProcedure();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const title = text.trim();

  const handleSubmit = () => {
    setIsSubmitted(true);
    if (title === '') return;
    onClose();
    openNewProcedure({ title });
  };

  return (
    <Sheet hasInput title={t('create.action')} onClose={onClose}>
      <TextField
        label={t('create.label')}
        hint={t('create.hint')}
        error={isSubmitted && title === '' ? t('create.error') : undefined}
        maxLength={MAX_LABEL_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <Button label={t('create.submit')} onPress={handleSubmit} />
    </Sheet>
  );
};

export default NewProcedureSheet;
