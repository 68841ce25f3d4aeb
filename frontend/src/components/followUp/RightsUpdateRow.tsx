import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Benefit } from '../../domain/content/benefitSchema';
import { getUpdateKind, type UpdateKind } from '../../domain/followUp/checkRights';
import type { RightsUpdate } from '../../domain/followUp/rightsSchema';
import { formatWholeEuros } from '../../domain/text/formatNumber';
import type { Tone } from '../../styles/colors';
import AppText from '../common/AppText';
import type { IconName } from '../common/Icon';
import ListRow from '../common/ListRow';

interface Props {
  update: RightsUpdate;
  benefit: Benefit;
}

const APPEARANCES: Record<UpdateKind, { icon: IconName; tone: Tone }> = {
  opened: { icon: 'plus-circle', tone: 'success' },
  increased: { icon: 'trending-up', tone: 'success' },
  unconfirmed: { icon: 'help-circle', tone: 'info' },
  decreased: { icon: 'trending-down', tone: 'warning' },
  closed: { icon: 'minus-circle', tone: 'warning' },
};

const RightsUpdateRow = ({ update, benefit }: Props) => {
  const { t } = useTranslation(['followUp', 'common']);
  const navigation = useNavigation();
  const { code, before, after, cause, reason } = update;
  const kind = getUpdateKind(update);
  if (kind === null) return null;

  const hasAmount = after.amount > 0 && benefit.estimate === 'formula';
  const change = t(`updates.kinds.${kind === 'opened' && hasAmount ? 'openedAmount' : kind}`, {
    before: formatWholeEuros(before.amount),
    after: formatWholeEuros(after.amount),
    period: t(`common:periods.${benefit.period}`),
  });

  return (
    <ListRow
      {...APPEARANCES[kind]}
      title={benefit.title}
      highlight={<AppText>{change}</AppText>}
      caption={[t(`updates.causes.${cause}`), reason].filter(Boolean).join(' ')}
      onPress={() => navigation.navigate('BenefitDetail', { code })}
    />
  );
};

export default RightsUpdateRow;
