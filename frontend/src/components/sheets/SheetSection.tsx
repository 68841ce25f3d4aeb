import { memo } from 'react';

import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import SheetLink from './SheetLink';

interface Props {
  title: string;
  sheetIds: string[];
}

const SheetSection = ({ title, sheetIds }: Props) => (
  <Section title={title}>
    <RowGroup>
      {sheetIds.map(sheetId => (
        <SheetLink key={sheetId} isListed sheetId={sheetId} />
      ))}
    </RowGroup>
  </Section>
);

export default memo(SheetSection);
