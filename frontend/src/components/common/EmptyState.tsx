import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import AppText from './AppText';
import Illustration, { type IllustrationName } from './Illustration';

interface Props extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message?: string;
}

/** `children` is the action that leads out of the state. */
const EmptyState = ({ illustration, title, message, children }: Props) => (
  <View style={styles.container}>
    <View style={styles.message}>
      <Illustration name={illustration} />
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingTop: spacing.sm },
  message: { alignItems: 'center', gap: spacing.sm },
});

export default EmptyState;
