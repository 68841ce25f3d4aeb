import type { SectionName } from '../../content/releaseSchema';

/** Every validation error, with the keys of its `details`. Django words each code in French. */
export interface ErrorDetails {
  /** `issueCode` is zod's, such as `invalid_type`; `message` is in English. */
  invalid_schema: { issueCode: string; message: string };
  unknown_key: { key: string };
  unofficial_url: { url: string };
  duplicate_name: { name: string };
  /** In a formula, or in the `conditions`, `amount`, `variant` or `steps` of a benefit. */
  unknown_name: { name: string };
  unknown_placeholder: { name: string };
  /** A sheet inserts a list, or a value that depends on the profile. */
  invalid_placeholder: { name: string };
  /** An item points at a benefit, a sheet or a form that does not exist. */
  unknown_reference: { targetSection: SectionName; targetId: string };
  parameter_without_value: { date: string };
  duplicate_parameter_date: { date: string };
  /** The dated values of a parameter mix numbers, lists and tables. */
  inconsistent_parameter_values: Record<string, never>;
  /** A syntax or type error; `message` is cel-js's, in English. */
  invalid_expression: { expression: string; message: string };
  type_mismatch: { expected: string; actual: string };
  /** `&&`, `||` or `?:` outside a list macro: use `all`, `any` or `cases`. */
  forbidden_operator: { expression: string; operator: string };
  unknown_function: { expression: string; name: string };
  unknown_property: { expression: string; name: string };
  integer_literal: { expression: string; literal: string; suggestion: string };
  unknown_option: { expression: string; name: string; value: string };
  /** `cycle` lists the rules, joined by ` → `. */
  cycle: { cycle: string };
  /** `estimate` is not `none` but there is no `amount`, or the reverse. */
  estimate_mismatch: { estimate: string };
  invalid_scenario: { scenario: string; message: string };
  /** `property` is `status`, `amount` or `variant`; a missing value reads `null`. */
  scenario_failed: {
    scenario: string;
    property: string;
    expected: string | number;
    actual: string | number;
    cause: string;
  };
}

export type ErrorCode = keyof ErrorDetails;

export interface ErrorLocation {
  /** `release` for the release's own keys, with an empty `itemId`. */
  section: SectionName | 'release';
  itemId: string;
  ruleName?: string;
  /** JSON path inside the item. */
  path?: (string | number)[];
  /** Character range inside the expression. */
  range?: { start: number; end: number };
}

export interface ValidationError extends ErrorLocation {
  code: ErrorCode;
  details: ErrorDetails[ErrorCode];
}

export const createError = <Code extends ErrorCode>(
  code: Code,
  location: ErrorLocation,
  details: ErrorDetails[Code]
): ValidationError => ({ code, ...location, details });
