import { z } from 'zod';

import { addToDate } from '../calendar';
import type { Child } from '../profile/fieldDefinition';
import { profileSchema } from '../profile/profileSchema';
import { EMPTY_PROFILE, type Profile } from '../profile/registry';

/** What a scenario does not state. The partner's answers count only with `hasPartner`. */
export const DEFAULT_SCENARIO_PROFILE: Profile = {
  ...EMPTY_PROFILE,
  birthDate: '1990-06-15',
  residenceStatus: 'french',
  isOnParentsTaxReturn: false,
  hasPartner: false,
  partnerBirthDate: '1990-06-15',
  children: [],
  housingStatus: 'tenant',
  isSharedHousing: false,
  monthlyRent: 500,
  postcode: '69007',
  employment: 'employed',
  monthlyNetIncome: 1500,
  hasExhaustedUnemploymentBenefit: true,
  partnerEmployment: 'inactive',
  partnerIncome: 0,
  monthlyChildSupport: 0,
  situations: [],
  isScholarshipStudent: false,
};

const childrenAgesSchema = z.array(z.int().nonnegative()).optional();

/** Builds children who live at home and had their birthday six months before `date`. */
export const buildChildren = (ages: number[], date: string): Child[] =>
  ages.map(age => ({
    birthMonth: addToDate(date, { years: -age, months: -6 }).slice(0, 7),
    custody: 'full',
  }));

/**
 * Completes `answers` with the default profile; throws a ZodError on an invalid answer.
 * `childrenAges` is a shorthand for `children`.
 */
export const buildScenarioProfile = (
  { childrenAges, ...answers }: Record<string, unknown>,
  date: string
): Profile => {
  const ages = childrenAgesSchema.parse(childrenAges);
  return profileSchema.parse({
    ...DEFAULT_SCENARIO_PROFILE,
    ...(ages && { children: buildChildren(ages, date) }),
    ...answers,
  });
};
