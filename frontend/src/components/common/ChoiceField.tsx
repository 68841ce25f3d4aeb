import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import ChoiceCard from './ChoiceCard';
import Field, { type FieldProps } from './Field';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Heading shared by consecutive options of a multiple choice. */
  group?: string;
}

interface Props<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among `options`. */
const ChoiceField = <Value extends string | number | boolean>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>) => (
  <Field isErrorAbove {...fieldProps}>
    <View role="radiogroup" aria-label={fieldProps.label} style={styles.options}>
      {options.map(option => (
        <ChoiceCard
          key={String(option.value)}
          role="radio"
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  </Field>
);

const styles = StyleSheet.create({ options: { gap: spacing.sm } });

export default ChoiceField;
