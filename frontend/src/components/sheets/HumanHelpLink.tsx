import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../common/Button';

const HUMAN_HELP_SHEET_ID = 'in_person_help';

const HumanHelpLink = () => {
  const { t } = useTranslation('sheets');
  const navigation = useNavigation();

  return (
    <Button
      variant="secondary"
      icon="users"
      label={t('humanHelp')}
      onPress={() => navigation.navigate('FactSheet', { sheetId: HUMAN_HELP_SHEET_ID })}
    />
  );
};

export default HumanHelpLink;
