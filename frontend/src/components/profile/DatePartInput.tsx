import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import InputBox, { type InputBoxProps } from '../common/InputBox';

interface Props extends InputBoxProps {
  label: string;
  isYear?: boolean;
}

const DatePartInput = ({ label, isYear = false, ...inputProps }: Props) => (
  <View style={[styles.part, isYear && styles.year]}>
    <AppText variant="caption" color="textSecondary" aria-hidden>
      {label}
    </AppText>
    <InputBox aria-label={label} inputMode="numeric" {...inputProps} />
  </View>
);

const styles = StyleSheet.create({ part: { flex: 2, gap: spacing.xs }, year: { flex: 3 } });

export default DatePartInput;
