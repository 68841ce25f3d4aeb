import type { Answer, Condition, FieldDefinition, FieldType } from './fieldDefinition';
import { findHousingZone, isKnownPostcode } from './postcodes';
import { EMPTY_PROFILE, FIELD_NAMES, type FieldName, getField, type Profile } from './registry';

export type ResolvedAnswer =
  | { state: 'answered' | 'assumed' | 'inactive'; value: Answer }
  /** `missingFields` is the field itself, or the unanswered fields that decide if it applies. */
  | { state: 'missing'; missingFields: FieldName[] };

/** A decided condition, or the fields that would decide it. */
type ConditionResult = boolean | FieldName[];

export interface AnswerResolver {
  resolveAnswer: (name: FieldName) => ResolvedAnswer;
  /** False as long as an answer that decides it is missing. */
  isApplicable: (name: FieldName) => boolean;
  isConditionMet: (condition: Condition) => boolean;
  isConditionRuledOut: (condition: Condition) => boolean;
}

const INACTIVE_VALUES: Record<FieldType, Answer> = {
  boolean: false,
  amount: 0,
  integer: 0,
  date: '',
  text: '',
  choice: '',
  postcode: '',
  commune: '',
  multi_choice: [],
  benefits: [],
  children: [],
};

/** A commune is void once the postcode changes, and so is a postcode that the table lacks. */
const readStoredAnswer = (profile: Profile, name: FieldName): Answer | null => {
  const { postcode, communeCode } = profile;
  if (name === 'postcode' && !isKnownPostcode(postcode ?? '')) return null;
  if (name === 'communeCode' && findHousingZone(postcode ?? '', communeCode ?? '') === undefined) {
    return null;
  }
  return profile[name] ?? null;
};

export const createAnswerResolver = (profile: Profile): AnswerResolver => {
  const resolvedAnswers = new Map<FieldName, ResolvedAnswer>();

  const testConditions = (conditions: readonly Condition[], decidingValue: boolean) => {
    const missingFields: FieldName[] = [];
    for (const condition of conditions) {
      const result = testCondition(condition);
      if (result === decidingValue) return decidingValue;
      if (typeof result !== 'boolean') missingFields.push(...result);
    }
    return missingFields.length > 0 ? missingFields : !decidingValue;
  };

  const testCondition = (condition: Condition): ConditionResult => {
    if ('anyOf' in condition) return testConditions(condition.anyOf, true);
    const answer = resolveAnswer(condition.field as FieldName);
    return answer.state === 'missing' ? answer.missingFields : condition.test(answer.value);
  };

  const testApplicability = ({ appliesWhen }: FieldDefinition): ConditionResult =>
    appliesWhen === undefined || testConditions(appliesWhen, false);

  const computeAnswer = (name: FieldName): ResolvedAnswer => {
    const field = getField(name);
    const applicability = testApplicability(field);
    if (applicability === false) {
      return { state: 'inactive', value: field.inactiveValue ?? INACTIVE_VALUES[field.type] };
    }
    if (applicability !== true) return { state: 'missing', missingFields: applicability };

    const value = readStoredAnswer(profile, name);
    if (value !== null) return { state: 'answered', value };
    return field.kind === 'assumed'
      ? { state: 'assumed', value: field.defaultValue }
      : { state: 'missing', missingFields: [name] };
  };

  const resolveAnswer = (name: FieldName): ResolvedAnswer => {
    const answer = resolvedAnswers.get(name) ?? computeAnswer(name);
    resolvedAnswers.set(name, answer);
    return answer;
  };

  return {
    resolveAnswer,
    isApplicable: name => testApplicability(getField(name)) === true,
    isConditionMet: condition => testCondition(condition) === true,
    isConditionRuledOut: condition => testCondition(condition) === false,
  };
};

/** Returns `profile` with null for every answer on a branch that no longer applies. */
export const getActiveProfile = (profile: Profile): Profile => {
  const { resolveAnswer } = createAnswerResolver(profile);
  const answeredNames = FIELD_NAMES.filter(name => resolveAnswer(name).state === 'answered');
  return {
    ...EMPTY_PROFILE,
    ...Object.fromEntries(answeredNames.map(name => [name, profile[name]])),
  };
};
