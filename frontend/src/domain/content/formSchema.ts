import { z } from 'zod';

import { httpsUrlSchema, identifierSchema, textSchema } from './commonSchema';

/** The values that a form can receive; `domain/forms/formValues.ts` derives each from the profile. */
export const formValueKeySchema = z.enum([
  'birthName',
  'firstNames',
  'birthNameThenFirstNames',
  'birthDate',
  'partnerBirthDate',
  'addressLine',
  'streetNumber',
  'streetName',
  'addressComplement',
  'postcode',
  'city',
  'fullAddress',
  'workIncome',
  'retirementIncome',
  'unemploymentIncome',
  'partnerWorkIncome',
  'partnerRetirementIncome',
  'partnerUnemploymentIncome',
  'childSupport',
]);

const baseEntrySchema = z.object({
  label: textSchema,
  /** Restricts the entry to these benefits, on a form that serves several. */
  benefitCodes: z.array(identifierSchema).optional(),
});

const valueEntrySchema = baseEntrySchema.extend({ value: formValueKeySchema });

/** Every AcroForm field that the entry writes. The server checks that the PDF has them. */
const fieldNamesSchema = z.array(textSchema).min(1);

const formEntrySchema = z.discriminatedUnion('layout', [
  /** The whole value in each field. A comb field gets one character per cell. */
  valueEntrySchema.extend({ layout: z.literal('field'), fieldNames: fieldNamesSchema }),
  /** The value spread over the fields: one character each, unless `cellLengths` says otherwise. */
  valueEntrySchema.extend({
    layout: z.literal('cells'),
    fieldNames: fieldNamesSchema,
    cellLengths: z.array(z.int().positive()).optional(),
  }),
  /** Text on a flat page. `x` and `y` start the baseline, in points from the bottom left. */
  valueEntrySchema.extend({
    layout: z.literal('position'),
    page: z.int().positive(),
    x: z.number(),
    y: z.number(),
    width: z.number().positive(),
    /** Divides `width` into printed cells of one character. */
    cellCount: z.int().positive().optional(),
  }),
  /** Something that the profile does not hold, listed for the user to complete. */
  baseEntrySchema.extend({ layout: z.literal('manual') }),
]);

export const formTemplateSchema = z.object({
  title: textSchema,
  cerfaNumber: textSchema,
  officialUrl: httpsUrlSchema,
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  /** Shown beside the button: when the form is needed, or who signs it. */
  description: textSchema.optional(),
  /** Forms offered after this one, wherever it is offered. */
  relatedFormIds: z.array(identifierSchema).optional(),
  /** The form asks for capital letters. */
  isUppercase: z.boolean().optional(),
  fields: z.array(formEntrySchema),
});

export type FormValueKey = z.infer<typeof formValueKeySchema>;
export type FormEntry = z.infer<typeof formEntrySchema>;
export type FormTemplate = z.infer<typeof formTemplateSchema>;
