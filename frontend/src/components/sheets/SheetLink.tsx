import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import { useRelease } from '../../stores/contentStore';
import ListRow from '../common/ListRow';

interface Props {
  sheetId: string;
  /** For a list that holds only sheets: no caption, and the icon of the sheet's category. */
  isListed?: boolean;
}

/** Renders nothing for a sheet that the current release lacks. */
const SheetLink = ({ sheetId, isListed = false }: Props) => {
  const { t } = useTranslation('sheets');
  const navigation = useNavigation();
  const sheet = useRelease().sheets[sheetId];
  if (sheet === undefined) return null;

  return (
    <ListRow
      icon={isListed ? CATEGORY_ICONS[sheet.category] : 'book-open'}
      title={sheet.title}
      caption={isListed ? undefined : t('linkCaption')}
      // From another sheet, `navigate` would replace it instead of stacking this one.
      onPress={() => navigation.dispatch(StackActions.push('FactSheet', { sheetId }))}
    />
  );
};

export default SheetLink;
