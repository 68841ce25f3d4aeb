import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';

interface Props {
  text: string;
}

const ProgressLine = ({ text }: Props) => {
  const { colors } = useTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  return (
    <View role="status" style={styles.line}>
      <ActivityIndicator aria-hidden color={colors.progress} />
      <AppText variant="captionStrong" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});

export default ProgressLine;
