import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import AppText from './AppText';
import ChoiceCard from './ChoiceCard';
import type { ChoiceOption } from './ChoiceField';
import Field, { type FieldProps } from './Field';

interface Props<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

const MultiChoiceField = <Value extends string>({
  options,
  values,
  onChange,
  ...fieldProps
}: Props<Value>) => {
  const toggleValue = (value: Value) =>
    onChange(values.includes(value) ? values.filter(other => other !== value) : [...values, value]);

  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.options}>
        {options.map(({ value, label, description, group }, index) => (
          <Fragment key={value}>
            {group !== options[index - 1]?.group && (
              <AppText variant="bodyStrong" style={index > 0 && styles.laterGroup}>
                {group}
              </AppText>
            )}
            <ChoiceCard
              role="checkbox"
              label={label}
              description={description}
              isSelected={values.includes(value)}
              onPress={() => toggleValue(value)}
            />
          </Fragment>
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  laterGroup: { marginTop: spacing.md },
});

export default MultiChoiceField;
