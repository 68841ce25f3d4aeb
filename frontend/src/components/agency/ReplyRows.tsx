import { useTranslation } from 'react-i18next';

import { getCaseId, listReplyKinds, type Notice, type ReplyKind } from '../../domain/agency/notice';
import { useAgencyCase } from '../../stores/followUpStore';
import Badge from '../common/Badge';
import type { IconName } from '../common/Icon';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

interface Props {
  notice: Notice;
  onSelect: (kind: ReplyKind) => void;
}

const ICONS: Record<ReplyKind, IconName> = {
  appeal: 'edit-3',
  remission: 'life-buoy',
  instalments: 'layers',
  opposition: 'shield',
};

const ReplyRows = ({ notice, onSelect }: Props) => {
  const { t } = useTranslation('agency');
  const replies = useAgencyCase(getCaseId(notice))?.replies;

  return (
    <RowGroup>
      {listReplyKinds(notice).map(kind => (
        <ListRow
          key={kind}
          icon={ICONS[kind]}
          title={t(`letters.${kind}.label`)}
          caption={t(`letters.${kind}.description`)}
          footer={
            replies?.[kind] && <Badge tone="info" icon="mail" label={t('procedure.started')} />
          }
          onPress={() => onSelect(kind)}
        />
      ))}
    </RowGroup>
  );
};

export default ReplyRows;
