import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isPaymentCheckable } from '../../domain/followUp/checkPayment';
import type { ResultRow } from '../../domain/results/resultRow';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';

interface Props {
  row: ResultRow;
}

const PaymentCheckRow = ({ row }: Props) => {
  const { t } = useTranslation('followUp');
  const navigation = useNavigation();
  if (!isPaymentCheckable(row)) return null;

  return (
    <RowGroup>
      <ListRow
        icon="search"
        title={t('payment.title')}
        caption={t('payment.caption')}
        onPress={() => navigation.navigate('PaymentCheck', { code: row.code })}
      />
    </RowGroup>
  );
};

export default PaymentCheckRow;
