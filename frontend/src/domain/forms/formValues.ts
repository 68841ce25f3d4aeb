import type { AnswerKey } from '../content/benefitSchema';
import type { FormValueKey } from '../content/formSchema';
import { type ClaimAnswer, getClaimAnswer } from '../profile/claimAnswers';
import type { FieldName, Profile } from '../profile/registry';
import { createAnswerResolver } from '../profile/resolveAnswers';
import { type AddressParts, splitAddress } from './splitAddress';

export interface FormValue {
  /** In printed cells, a `date` loses its slashes and an `amount` is right-aligned. */
  kind: 'text' | 'date' | 'amount';
  text: string;
}

interface ValueSource {
  kind: FormValue['kind'];
  /** `inactive` means that this household has nothing to write in the box. */
  read: (profile: Profile) => ClaimAnswer;
}

type Employment = NonNullable<Profile['employment']>;

const CLAIMANT = { employmentField: 'employment', incomeField: 'monthlyNetIncome' } as const;
const PARTNER = { employmentField: 'partnerEmployment', incomeField: 'partnerIncome' } as const;
const WORKING_EMPLOYMENTS: Employment[] = [
  'employed',
  'fixed_term',
  'self_employed',
  'apprentice',
  'student',
];

const createAnswer = (text: string): ClaimAnswer =>
  text === '' ? { state: 'inactive' } : { state: 'answered', text };

const createAnswerSource = (
  key: AnswerKey,
  kind: FormValue['kind'] = 'text',
  format: (text: string, profile: Profile) => string = text => text
): ValueSource => ({
  kind,
  read(profile) {
    const answer = getClaimAnswer(key, profile);
    return answer.state === 'answered' ? createAnswer(format(answer.text, profile)) : answer;
  },
});

const createAddressSource = (part: keyof AddressParts): ValueSource =>
  createAnswerSource('addressLine', 'text', text => splitAddress(text)[part]);

/** Forms ask for euros « sans les centimes ». */
const sumAmounts = (names: FieldName[], profile: Profile): ClaimAnswer => {
  const answers = names.map(createAnswerResolver(profile).resolveAnswer);
  let total = 0;
  for (const answer of answers) {
    if (answer.state === 'missing') return answer;
    total += answer.value as number;
  }
  const euros = Math.floor(Number(total.toFixed(2)));
  return createAnswer(euros > 0 ? String(euros) : '');
};

/** The profile has one main income, whose nature the employment decides. */
const createIncomeSource = (
  { employmentField, incomeField }: typeof CLAIMANT | typeof PARTNER,
  employments: Employment[],
  additionalFields: FieldName[] = []
): ValueSource => ({
  kind: 'amount',
  read(profile) {
    const employment = createAnswerResolver(profile).resolveAnswer(employmentField);
    if (employment.state === 'missing') return employment;

    const mainFields = employments.includes(employment.value as Employment) ? [incomeField] : [];
    return sumAmounts([...mainFields, ...additionalFields], profile);
  },
});

const VALUE_SOURCES: Record<FormValueKey, ValueSource> = {
  birthName: createAnswerSource('birthName'),
  firstNames: createAnswerSource('firstNames'),
  birthNameThenFirstNames: createAnswerSource(
    'fullName',
    'text',
    (_, { birthName, firstNames }) => `${birthName} ${firstNames}`
  ),
  birthDate: createAnswerSource('birthDate', 'date'),
  partnerBirthDate: createAnswerSource('partnerBirthDate', 'date'),
  addressLine: createAnswerSource('addressLine'),
  streetNumber: createAddressSource('streetNumber'),
  streetName: createAddressSource('streetName'),
  addressComplement: createAddressSource('addressComplement'),
  postcode: createAnswerSource('postcode'),
  city: createAnswerSource('city'),
  fullAddress: createAnswerSource('fullAddress'),
  workIncome: createIncomeSource(CLAIMANT, WORKING_EMPLOYMENTS, ['additionalWage']),
  // `additionalPension` mixes retirement and invalidity pensions, which have separate boxes.
  retirementIncome: createIncomeSource(CLAIMANT, ['retired']),
  unemploymentIncome: createIncomeSource(
    CLAIMANT,
    ['jobseeker'],
    ['additionalUnemploymentBenefit']
  ),
  partnerWorkIncome: createIncomeSource(PARTNER, WORKING_EMPLOYMENTS),
  partnerRetirementIncome: createIncomeSource(PARTNER, ['retired']),
  partnerUnemploymentIncome: createIncomeSource(PARTNER, ['jobseeker']),
  childSupport: { kind: 'amount', read: profile => sumAmounts(['monthlyChildSupport'], profile) },
};

export const getFormValue = (
  key: FormValueKey,
  profile: Profile
): FormValue | 'missing' | 'inactive' => {
  const { kind, read } = VALUE_SOURCES[key];
  const answer = read(profile);
  return answer.state === 'answered' ? { kind, text: answer.text } : answer.state;
};
