import type { Benefit } from '../content/benefitSchema';
import type { FormEntry, FormTemplate } from '../content/formSchema';
import { getClaimAnswer } from '../profile/claimAnswers';
import type { FieldName, Profile } from '../profile/registry';
import { type FormValue, getFormValue } from './formValues';

export interface FormAnswer extends FormValue {
  entry: Exclude<FormEntry, { layout: 'manual' }>;
}

export type WriteFailure = 'too_long' | 'unsupported_character' | 'unmatched_field';

export type BlankField =
  | { label: string; reason: 'manual' | 'unanswered' }
  /** `text` is the value that the user must copy by hand. */
  | { label: string; reason: WriteFailure; text: string };

export interface FormPlan {
  answers: FormAnswer[];
  blankFields: BlankField[];
}

export interface OfferedForm {
  id: string;
  template: FormTemplate;
}

/** Lists the benefit's form, then the forms related to it. */
export const listOfferedForms = (
  { formTemplateId }: Pick<Benefit, 'formTemplateId'>,
  forms: Record<string, FormTemplate>
): OfferedForm[] => {
  if (formTemplateId === undefined) return [];
  return [formTemplateId, ...(forms[formTemplateId]?.relatedFormIds ?? [])].flatMap(id =>
    forms[id] ? { id, template: forms[id] } : []
  );
};

export const listMissingContactFields = (profile: Profile): FieldName[] =>
  (['birthName', 'firstNames', 'addressLine', 'postcode', 'city'] as const).filter(
    name => getClaimAnswer(name, profile).state === 'missing'
  );

/** Decides what each entry of `template` receives on a claim for `benefitCode`. */
export const planForm = (
  template: FormTemplate,
  benefitCode: string,
  profile: Profile
): FormPlan => {
  const plan: FormPlan = { answers: [], blankFields: [] };

  for (const entry of template.fields) {
    const { label, benefitCodes } = entry;
    if (benefitCodes && !benefitCodes.includes(benefitCode)) continue;
    if (entry.layout === 'manual') {
      plan.blankFields.push({ label, reason: 'manual' });
      continue;
    }

    const value = getFormValue(entry.value, profile);
    if (value === 'missing') {
      plan.blankFields.push({ label, reason: 'unanswered' });
    } else if (value !== 'inactive') {
      // The font has composed letters, and no glyph for a tab or a line break.
      const text = (template.isUppercase ? value.text.toUpperCase() : value.text)
        .normalize('NFC')
        .replace(/\s+/g, ' ');
      plan.answers.push({ entry, kind: value.kind, text });
    }
  }
  return plan;
};

export const hasAmounts = ({ answers }: FormPlan): boolean =>
  answers.some(({ kind }) => kind === 'amount');
