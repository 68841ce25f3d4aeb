import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => {
  const { colors, cardShadow } = useTheme();
  const isCompact = useIsCompact();

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, isCompact && styles.wrapping, { backgroundColor: colors.surfaceTint }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && [cardShadow, { backgroundColor: colors.surface }],
            ]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'link' : 'textSecondary'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radius.control + spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
});

export default SegmentedControl;
