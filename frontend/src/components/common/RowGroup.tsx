import { Divider } from '@ui-kitten/components';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useProgressiveList } from '../../hooks/useProgressiveList';
import { spacing } from '../../styles/tokens';
import Card from './Card';

const FIRST_FRAME_ROW_COUNT = 6;

/** A card whose children are separated by dividers. */
const RowGroup = ({ children }: PropsWithChildren) => {
  const rows = useProgressiveList(
    Children.toArray(children).filter(isValidElement),
    FIRST_FRAME_ROW_COUNT
  );

  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({ group: { paddingVertical: spacing.xs, gap: 0 } });

export default RowGroup;
