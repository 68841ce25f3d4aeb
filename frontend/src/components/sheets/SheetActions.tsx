import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import type { FactSheet } from '../../domain/content/sheetSchema';
import { useRelease } from '../../stores/contentStore';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';

interface Props {
  sheet: FactSheet;
}

/** Leads from a sheet to the user's own estimate or claim. */
const SheetActions = ({ sheet: { benefitCodes, claimType } }: Props) => {
  const { t } = useTranslation('sheets');
  const navigation = useNavigation();
  const { benefits } = useRelease();
  const linkedBenefits = benefitCodes.flatMap(code => {
    const benefit = benefits[code];
    return benefit ? [{ code, benefit }] : [];
  });
  if (linkedBenefits.length === 0 && claimType === undefined) return null;

  return (
    <Section title={t('actions.title')}>
      <RowGroup>
        {linkedBenefits.map(({ code, benefit }) => (
          <ListRow
            key={code}
            icon={CATEGORY_ICONS[benefit.category]}
            title={benefit.title}
            caption={t('actions.benefitCaption')}
            onPress={() => navigation.navigate('BenefitDetail', { code })}
          />
        ))}
        {claimType !== undefined && (
          <ListRow
            icon="edit-3"
            title={t('actions.claim')}
            caption={t('actions.claimCaption')}
            onPress={() => navigation.navigate('ClaimForm', { type: claimType })}
          />
        )}
      </RowGroup>
    </Section>
  );
};

export default SheetActions;
