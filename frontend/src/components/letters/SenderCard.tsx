import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatSenderLines, type LetterSender } from '../../domain/letters/letter';
import { spacing } from '../../styles/tokens';
import Banner from '../common/Banner';
import RowGroup from '../common/RowGroup';
import SummaryRow from '../common/SummaryRow';
import SenderSheet from './SenderSheet';

interface Props {
  sender: LetterSender;
  isIncomplete: boolean;
  isErrorShown: boolean;
}

const SenderCard = ({ sender, isIncomplete, isErrorShown }: Props) => {
  const { t } = useTranslation('claims');
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View style={styles.container}>
      <RowGroup>
        <SummaryRow
          label={t('letter.sender')}
          value={isIncomplete ? null : formatSenderLines(sender).join('\n')}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isIncomplete && (
        <Banner tone={isErrorShown ? 'danger' : 'warning'} message={t('letter.missing.sender')} />
      )}
      {isEditing && <SenderSheet onClose={() => setIsEditing(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: spacing.sm } });

export default SenderCard;
