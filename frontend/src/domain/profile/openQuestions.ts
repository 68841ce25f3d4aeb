import { listQuestionnaireScreens } from './questionnaire';
import { FIELD_NAMES, type FieldName, getField, type Profile } from './registry';
import { createAnswerResolver } from './resolveAnswers';

const listUnansweredRequiredFields = (profile: Profile): FieldName[] => {
  const { isApplicable, resolveAnswer } = createAnswerResolver(profile);
  return FIELD_NAMES.filter(
    name =>
      getField(name).kind === 'required' &&
      isApplicable(name) &&
      resolveAnswer(name).state === 'missing'
  );
};

/** Lists the required questions that changing `previousProfile` into `profile` has opened. */
export const listNewlyRequiredFields = (
  previousProfile: Profile,
  profile: Profile
): FieldName[] => {
  const previousFields = listUnansweredRequiredFields(previousProfile);
  return listUnansweredRequiredFields(profile).filter(
    name => !previousFields.includes(name) && profile[name] === previousProfile[name]
  );
};

export interface FileFields {
  /** Questionnaire and contact fields, answers already given, and questions that may change a result. */
  mainFields: Set<FieldName>;
  answeredCount: number;
}

/** Separates the fields worth showing from the many that nothing asks of this household. */
export const selectFileFields = (profile: Profile, decisiveFields: FieldName[]): FileFields => {
  const { isApplicable, resolveAnswer } = createAnswerResolver(profile);
  const answeredFields = FIELD_NAMES.filter(name => resolveAnswer(name).state === 'answered');
  const contactFields = FIELD_NAMES.filter(name => getField(name).kind === 'form_only');
  const questionnaireFields = listQuestionnaireScreens(profile).flatMap(screen => screen.fields);
  return {
    mainFields: new Set(
      [...questionnaireFields, ...contactFields, ...answeredFields, ...decisiveFields].filter(
        isApplicable
      )
    ),
    answeredCount: answeredFields.length,
  };
};
