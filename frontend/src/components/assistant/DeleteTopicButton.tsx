import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../hooks/useToast';
import { deleteTopic } from '../../stores/topicStore';
import ConfirmSheet from '../common/ConfirmSheet';
import IconButton from '../common/IconButton';

interface Props {
  topicId: string;
}

const DeleteTopicButton = ({ topicId }: Props) => {
  const { t } = useTranslation(['assistant', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () => {
    navigation.goBack();
    deleteTopic(topicId);
    showToast(t('deletion.done'));
  };

  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('deletion.button')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.title')}
          message={t('deletion.message')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DeleteTopicButton;
