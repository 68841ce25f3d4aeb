import Field, { type FieldProps } from './Field';
import InputBox, { type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'isInvalid'>;

const TextField = ({ label, isLabelHidden, hint, error, ...inputProps }: TextFieldProps) => (
  <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
    <InputBox aria-label={label} isInvalid={error !== undefined} {...inputProps} />
  </Field>
);

export default TextField;
