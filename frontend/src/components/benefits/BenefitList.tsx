import { useNavigation } from '@react-navigation/native';

import type { ResultRow } from '../../domain/results/resultRow';
import RowGroup from '../common/RowGroup';
import BenefitRow from './BenefitRow';

interface Props {
  rows: ResultRow[];
  getCaption?: (row: ResultRow) => string | undefined;
}

const BenefitList = ({ rows, getCaption }: Props) => {
  const navigation = useNavigation();

  return (
    <RowGroup>
      {rows.map(row => (
        <BenefitRow
          key={row.code}
          row={row}
          caption={getCaption?.(row)}
          onPress={() => navigation.navigate('BenefitDetail', { code: row.code })}
        />
      ))}
    </RowGroup>
  );
};

export default BenefitList;
