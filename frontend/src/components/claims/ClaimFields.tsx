import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InputField, RawInputs } from '../../domain/claims/InputReader';
import { useInputErrorText } from '../../hooks/claims/useInputErrorText';
import { spacing } from '../../styles/tokens';
import ClaimListField from './ClaimListField';
import ClaimValueField from './ClaimValueField';
import SpecialCases from './SpecialCases';

interface Props {
  fields: InputField[];
  inputs: RawInputs;
  onChange: (inputs: RawInputs) => void;
  /** The field that receives `targetRef`; null while errors are not shown. */
  firstInvalidField: InputField | null;
  targetRef: Ref<View>;
  submitCount: number;
}

/** Displays the questions that the claim's reader listed. */
const ClaimFields = (props: Props) => {
  const { fields, inputs, onChange, firstInvalidField, targetRef, submitCount } = props;
  const getErrorText = useInputErrorText();
  const specialFields = fields.filter(field => field.isSpecialCase);

  const renderField = (field: InputField) => {
    const error = firstInvalidField && field.error ? getErrorText(field.error) : undefined;
    const changeValue = (value: unknown) => onChange({ ...inputs, [field.name]: value });

    return (
      <View
        key={field.name}
        collapsable={false}
        ref={field === firstInvalidField ? targetRef : undefined}
      >
        {field.kind === 'list' ? (
          <ClaimListField
            field={field}
            error={error}
            areErrorsShown={firstInvalidField !== null}
            onChange={changeValue}
            renderItemFields={itemProps => <ClaimFields {...props} {...itemProps} />}
          />
        ) : (
          <ClaimValueField
            field={field}
            value={inputs[field.name]}
            error={error}
            onChange={changeValue}
          />
        )}
      </View>
    );
  };

  return (
    <View style={styles.fields}>
      {fields.filter(field => !field.isSpecialCase).map(renderField)}
      {specialFields.length > 0 && (
        // Mounted again on each submit, so that a collapsed answer with an error is revealed.
        <SpecialCases
          key={submitCount}
          hasAnswers={specialFields.some(field => inputs[field.name])}
        >
          <View style={styles.fields}>{specialFields.map(renderField)}</View>
        </SpecialCases>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ fields: { gap: spacing.xl } });

export default ClaimFields;
