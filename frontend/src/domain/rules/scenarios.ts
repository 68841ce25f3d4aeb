import { z } from 'zod';

import { addToDate } from '../calendar';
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
  workedHoursInLastThreeYears: 0,
  partnerEmployment: 'inactive',
  partnerIncome: 0,
  monthlyChildSupport: 0,
  situations: [],
  isScholarshipStudent: false,
};

const childrenAgesSchema = z.array(z.int().nonnegative()).optional();

/**
 * Completes `answers` with the default profile; throws a ZodError on an invalid answer.
 * `childrenAges` stands for children who live at home and had their birthday six months ago.
 */
export const buildScenarioProfile = (
  { childrenAges, ...answers }: Record<string, unknown>,
  date: string
): Profile => {
  const children = childrenAgesSchema.parse(childrenAges)?.map(age => ({
    birthMonth: addToDate(date, { years: -age, months: -6 }).slice(0, 7),
    custody: 'full',
  }));
  return profileSchema.parse({
    ...DEFAULT_SCENARIO_PROFILE,
    ...(children && { children }),
    ...answers,
  });
};
