import { z } from 'zod';

import { profileSchema } from '../../src/domain/profile/profileSchema';
import type { Profile } from '../../src/domain/profile/registry';
import { buildChildren } from '../../src/domain/rules/scenarios';

const outcomeSchema = z.union([z.number(), z.boolean(), z.string()]);

export const householdCaseSchema = z.object({
  id: z.string(),
  evaluationDate: z.iso.date(),
  profile: z.looseObject({ childrenAges: z.array(z.int().nonnegative()).nullish() }),
  /** An absent code is not checked. */
  expected: z.record(z.string(), outcomeSchema.nullable()).default({}),
});

export type HouseholdCase = z.infer<typeof householdCaseSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;

/** Supplies what the case format lacks, by its conventions. A null stays unanswered. */
export const buildCaseProfile = ({ profile, evaluationDate }: HouseholdCase): Profile => {
  // The household's size and single parenthood follow from the partner and the children.
  const { childrenAges, householdSize, isSingleParent, ...answers } = profile;
  return profileSchema.parse({
    residenceStatus: 'french',
    isOnParentsTaxReturn: answers.employment === 'student' ? null : false,
    hasExhaustedUnemploymentBenefit: true,
    holdsElectricityContract: true,
    studentResidenceType: 'crous',
    receivedBenefits: [],
    children: childrenAges ? buildChildren(childrenAges, evaluationDate) : null,
    situations: [
      ...(answers.isPregnant === false ? [] : ['pregnancy']),
      ...(answers.disabilityLevel === 'none' ? [] : ['disability']),
    ],
    ...answers,
  });
};
