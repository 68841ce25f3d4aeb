/** Each `error` code has a French message under the i18next key `common:inputErrors.<code>`. */
export type ParseResult<Value, ErrorCode extends string> =
  { isValid: true; value: Value } | { isValid: false; error: ErrorCode };
