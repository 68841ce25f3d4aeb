import type claimTexts from '../../i18n/fr/claims.json';
import type { ClaimContext } from './assessment';
import {
  type ClaimInputError,
  isBlank,
  parseCents,
  parseCount,
  parseEventDate,
  parseOption,
  parsePercent,
  type ValueResult,
} from './inputValues';

export const MAX_LIST_LENGTH = 300;

export type RawInputs = Record<string, unknown>;
export type FieldName = keyof typeof claimTexts.fields;
export type ListName = keyof typeof claimTexts.lists;
export type OptionName = keyof typeof claimTexts.options;

export interface ValueField {
  kind: 'amount' | 'percent' | 'count' | 'date' | 'boolean' | 'flag' | 'choice';
  name: FieldName;
  options?: readonly OptionName[];
  isOptional: boolean;
  isSpecialCase: boolean;
  error?: ClaimInputError;
}

export interface ListField {
  kind: 'list';
  name: ListName;
  items: { inputs: RawInputs; fields: InputField[] }[];
  isOptional: boolean;
  isSpecialCase: boolean;
  error?: ClaimInputError;
}

export type InputField = ValueField | ListField;

type FieldShape = Pick<ValueField, 'kind' | 'name' | 'options'>;

/**
 * Validates the answers that a claim reads and records each as a field, in order. The form displays
 * exactly these fields, so an answer on a branch that is not read is neither shown nor validated.
 * A required answer that is invalid reads as a placeholder, and its field carries the error.
 */
export class InputReader {
  readonly fields: InputField[] = [];
  private isSpecialCase = false;

  constructor(
    private readonly inputs: RawInputs,
    readonly context: ClaimContext
  ) {}

  /** Marks the following fields as rare cases, which the form collapses. */
  startSpecialCases(): void {
    this.isSpecialCase = true;
  }

  /** Records `error` on the field `name`, unless it already has one. */
  reject(name: FieldName, error: ClaimInputError): void {
    const field = this.fields.find(candidate => candidate.name === name);
    if (field) field.error ??= error;
  }

  isValid(name: FieldName): boolean {
    return this.fields.some(field => field.name === name && !field.error);
  }

  readCents(name: FieldName): number {
    return this.read({ kind: 'amount', name }, parseCents, false) ?? 0;
  }

  readPositiveCents(name: FieldName): number {
    const cents = this.readCents(name);
    if (cents === 0) this.reject(name, 'amount_zero');
    return cents;
  }

  readOptionalCents(name: FieldName): number {
    return this.read({ kind: 'amount', name }, parseCents, true) ?? 0;
  }

  readOptionalRate(name: FieldName): number | null {
    return this.read({ kind: 'percent', name }, parsePercent, true);
  }

  readOptionalCount(name: FieldName): number {
    return this.read({ kind: 'count', name }, parseCount, true) ?? 1;
  }

  readPastDate(name: FieldName): string {
    return this.readDate(name, false) ?? this.context.evaluationDate;
  }

  readOptionalPastDate(name: FieldName): string | null {
    return this.readDate(name, true);
  }

  /** A yes-or-no question, required unless it has a `defaultValue`. */
  readBoolean(name: FieldName, defaultValue?: boolean): boolean {
    const parse = (raw: unknown) => parseOption(raw, [true, false]);
    const value = this.read({ kind: 'boolean', name }, parse, defaultValue !== undefined);
    return value ?? defaultValue ?? false;
  }

  /** A checkbox, false unless ticked. */
  readFlag(name: FieldName): boolean {
    return this.read({ kind: 'flag', name }, raw => parseOption(raw, [true, false]), true) ?? false;
  }

  readChoice<Option extends OptionName>(
    name: FieldName,
    options: readonly [Option, ...Option[]]
  ): Option {
    const parse = (raw: unknown) => parseOption(raw, options);
    return this.read({ kind: 'choice', name, options }, parse, false) ?? options[0];
  }

  readOptionalChoice<Option extends OptionName>(
    name: FieldName,
    options: readonly Option[]
  ): Option | null {
    return this.read({ kind: 'choice', name, options }, raw => parseOption(raw, options), true);
  }

  readList<Item>(
    name: ListName,
    readItem: (reader: InputReader) => Item,
    { isOptional } = { isOptional: false }
  ): Item[] {
    const raw = this.inputs[name];
    const entries: unknown[] = Array.isArray(raw) ? raw : [];
    const { isSpecialCase } = this;
    const field: ListField = { kind: 'list', name, items: [], isOptional, isSpecialCase };
    this.fields.push(field);

    if (entries.length > MAX_LIST_LENGTH) field.error = 'list_too_long';
    if (entries.length === 0 && !isOptional) field.error = 'list_empty';
    if (!Array.isArray(raw) && !isBlank(raw)) field.error = 'list_empty';

    return entries.slice(0, MAX_LIST_LENGTH).map(entry => {
      const inputs: RawInputs = typeof entry === 'object' ? { ...entry } : {};
      const itemReader = new InputReader(inputs, this.context);
      field.items.push({ inputs, fields: itemReader.fields });
      return readItem(itemReader);
    });
  }

  private readDate(name: FieldName, isOptional: boolean): string | null {
    const parse = (raw: unknown) => parseEventDate(raw, this.context.evaluationDate);
    return this.read({ kind: 'date', name }, parse, isOptional);
  }

  private read<Value>(
    shape: FieldShape,
    parse: (raw: unknown) => ValueResult<Value>,
    isOptional: boolean
  ): Value | null {
    const raw = this.inputs[shape.name];
    const field: ValueField = { ...shape, isOptional, isSpecialCase: this.isSpecialCase };
    this.fields.push(field);
    if (isOptional && isBlank(raw)) return null;

    const result = parse(raw);
    if (result.isValid) return result.value;
    field.error = result.error;
    return null;
  }
}

/** Lists the errors of `fields` in display order, with paths such as `fees.0.amount`. */
export const listInputErrors = (
  fields: InputField[],
  prefix = ''
): { path: string; code: ClaimInputError; field: InputField }[] =>
  fields.flatMap(field => {
    const path = `${prefix}${field.name}`;
    const itemErrors =
      field.kind === 'list'
        ? field.items.flatMap((item, index) => listInputErrors(item.fields, `${path}.${index}.`))
        : [];
    return field.error ? [{ path, code: field.error, field }, ...itemErrors] : itemErrors;
  });

/** Returns the first field that has an error, in display order. */
export const findInvalidField = (fields: InputField[]): InputField | null =>
  listInputErrors(fields)[0]?.field ?? null;
