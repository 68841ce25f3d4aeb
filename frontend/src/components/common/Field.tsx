import { type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';

export interface FieldProps {
  label: string;
  /** For a control whose label is already the title of the screen. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

interface Props extends PropsWithChildren<FieldProps> {
  /** For a list of choices, whose end may be off screen. */
  isErrorAbove?: boolean;
}

/** Lays out the label, hint and error of a control. */
const Field = ({ label, isLabelHidden, hint, error, isErrorAbove, children }: Props) => {
  const errorRef = useScreenReaderFocus(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="bodyStrong">{label}</AppText>}
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
      {!isErrorAbove && children}
      {error !== undefined && (
        <View ref={errorRef} accessible role="alert" style={styles.error}>
          <Icon name="alert-circle" color="danger" size={20} />
          <AppText variant="captionStrong" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
      {isErrorAbove && children}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  error: { flexDirection: 'row', gap: spacing.sm },
  errorText: { flex: 1 },
});

export default Field;
