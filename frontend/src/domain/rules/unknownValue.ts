import type { FieldName } from '../profile/registry';

/** The value of a formula that cannot be computed, with everything that prevents it. */
export class UnknownValue {
  constructor(
    readonly missingFields: readonly FieldName[],
    /** Why the rules do not model this case. */
    readonly unavailableReason?: string,
    /** Why only the agency can decide this case. */
    readonly undecidedReason?: string
  ) {}

  /** True when no answer could lead to a case that the rules model. */
  get isUnavailable(): boolean {
    return this.unavailableReason !== undefined && this.missingFields.length === 0;
  }
}

export const mergeUnknownValues = (
  first: UnknownValue | undefined,
  second: UnknownValue
): UnknownValue =>
  first === undefined || first === second
    ? second
    : new UnknownValue(
        [...new Set([...first.missingFields, ...second.missingFields])],
        first.unavailableReason ?? second.unavailableReason,
        first.undecidedReason ?? second.undecidedReason
      );
