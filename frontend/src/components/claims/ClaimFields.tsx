import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InputField, RawInputs } from '../../domain/claims/InputReader';
import { useInputErrorText } from '../../hooks/claims/useInputErrorText';
import { spacing } from '../../styles/tokens';
import ClaimListField from './ClaimListField';
import ClaimValueField from './ClaimValueField';

export interface ClaimFieldsProps {
  fields: InputField[];
  inputs: RawInputs;
  onChange: (inputs: RawInputs) => void;
  /** The field that receives `targetRef`; null while errors are not shown. */
  firstInvalidField: InputField | null;
  targetRef: Ref<View>;
}

/** Displays the questions that the claim's reader listed. */
const ClaimFields = ({
  fields,
  inputs,
  onChange,
  firstInvalidField,
  targetRef,
}: ClaimFieldsProps) => {
  const getErrorText = useInputErrorText();

  const renderField = (field: InputField) => {
    const error = firstInvalidField && field.error ? getErrorText(field.error) : undefined;
    const changeValue = (value: unknown) => onChange({ ...inputs, [field.name]: value });

    return field.kind === 'list' ? (
      <ClaimListField
        field={field}
        error={error}
        areErrorsShown={firstInvalidField !== null}
        onChange={changeValue}
        renderItemFields={itemProps => (
          <ClaimFields {...itemProps} firstInvalidField={firstInvalidField} targetRef={targetRef} />
        )}
      />
    ) : (
      <ClaimValueField
        field={field}
        value={inputs[field.name]}
        error={error}
        onChange={changeValue}
      />
    );
  };

  return (
    <View style={styles.fields}>
      {fields.map(field => (
        <View
          key={field.name}
          collapsable={false}
          ref={field === firstInvalidField ? targetRef : undefined}
        >
          {renderField(field)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ fields: { gap: spacing.xl } });

export default ClaimFields;
