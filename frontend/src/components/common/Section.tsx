import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import AppText from './AppText';

interface Props extends PropsWithChildren {
  title: string;
  description?: string;
  /** Shown at the end of the title line: a count or a text action. */
  accessory?: ReactNode;
}

const Section = ({ title, description, accessory, children }: Props) => (
  <View style={styles.section}>
    <View>
      <View style={styles.titleRow}>
        <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {description !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});

export default Section;
