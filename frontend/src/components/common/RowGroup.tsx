import { Divider } from '@ui-kitten/components';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import Card from './Card';

/** A card whose children are separated by dividers. */
const RowGroup = ({ children }: PropsWithChildren) => (
  <Card style={styles.group}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
  </Card>
);

const styles = StyleSheet.create({ group: { paddingVertical: spacing.xs, gap: 0 } });

export default RowGroup;
