import { type Section, SECTION_TITLES } from './fieldDefinition';
import type { FieldName, Profile } from './registry';
import { createAnswerResolver } from './resolveAnswers';

export interface QuestionnaireScreen {
  /** Stable whatever the answers: the name of the screen's first declared field. */
  id: FieldName;
  section: Section;
  sectionTitle: string;
  /** No field of a screen decides whether another field of that screen applies. */
  fields: FieldName[];
  /** Share of the section that precedes this screen, from 0 to 1. */
  sectionProgress: number;
  /** Share of the questionnaire that precedes this screen; it does not depend on the answers. */
  progress: number;
}

const LAYOUT: [Section, [FieldName, ...FieldName[]][]][] = [
  ['identity', [['birthDate'], ['residenceStatus'], ['workPermitYears', 'nationalityGroup']]],
  [
    'household',
    [
      ['hasPartner'],
      ['partnerBirthDate'],
      ['children'],
      ['familyAllowanceRecipient', 'isDesignatedParent'],
    ],
  ],
  [
    'housing',
    [
      ['housingStatus'],
      ['studentResidenceType'],
      ['isSharedHousing', 'monthlyRent'],
      ['postcode'],
      ['communeCode'],
    ],
  ],
  [
    'income',
    [
      ['employment'],
      ['monthlyNetIncome'],
      ['hasWorkedFiveOfLastTenYears', 'hasExhaustedUnemploymentBenefit'],
      ['partnerEmployment'],
      ['partnerIncome'],
      ['monthlyChildSupport'],
    ],
  ],
  [
    'situations',
    [
      ['situations'],
      ['incomeChange', 'incomeChangeDate'],
      ['previousMonthlyIncome', 'isPreviousIncomeEarned'],
      ['additionalWage', 'additionalUnemploymentBenefit'],
      ['additionalPension', 'monthlyPropertyIncome'],
      ['workedHoursInLastThreeYears'],
      ['isPregnant'],
      ['separationDate'],
      ['disabilityLevel'],
      ['savingsAmount'],
    ],
  ],
  [
    'studies',
    [
      ['isScholarshipStudent'],
      ['parentsAnnualIncome'],
      ['dependentSiblingCount', 'studentSiblingCount'],
      ['studyDistanceKm'],
    ],
  ],
  ['benefits', [['receivedBenefits']]],
];

const SCREENS: QuestionnaireScreen[] = LAYOUT.flatMap(([section, screens], sectionIndex) =>
  screens.map((fields, screenIndex) => ({
    id: fields[0],
    section,
    sectionTitle: SECTION_TITLES[section],
    fields,
    sectionProgress: screenIndex / screens.length,
    progress: (sectionIndex + screenIndex / screens.length) / LAYOUT.length,
  }))
);

/** Lists, in order, the screens that precede the first result for `profile`. */
export const listQuestionnaireScreens = (profile: Profile): QuestionnaireScreen[] => {
  const { isApplicable } = createAnswerResolver(profile);
  return SCREENS.map(screen => ({ ...screen, fields: screen.fields.filter(isApplicable) })).filter(
    ({ fields }) => fields.length > 0
  );
};

/** Returns the screen to resume at, or undefined when every question is answered or skipped. */
export const findFirstUnansweredScreen = (
  profile: Profile,
  skippedFields: readonly FieldName[] = []
): QuestionnaireScreen | undefined => {
  const { resolveAnswer } = createAnswerResolver(profile);
  return listQuestionnaireScreens(profile).find(({ fields }) =>
    fields.some(name => resolveAnswer(name).state !== 'answered' && !skippedFields.includes(name))
  );
};
