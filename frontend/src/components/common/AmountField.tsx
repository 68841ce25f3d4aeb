import TextField, { type TextFieldProps } from './TextField';

/** Holds the text as typed; read it with `parseAmount` on submit. */
const AmountField = (props: TextFieldProps) => (
  <TextField inputMode="decimal" suffix="€" autoCorrect={false} {...props} />
);

export default AmountField;
