import { z } from 'zod';

import type { FieldDefinition } from './fieldDefinition';
import { FIELD_NAMES, getField, type Profile } from './registry';

const childSchema = z.object({
  birthMonth: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  custody: z.enum(['full', 'shared']),
});

const createAnswerSchema = (field: FieldDefinition): z.ZodType => {
  switch (field.type) {
    case 'boolean':
      return z.boolean();
    case 'amount':
    case 'integer':
      return z.number().nonnegative();
    case 'date':
      return z.iso.date();
    case 'choice':
      return z.enum(Object.keys(field.options));
    case 'multi_choice':
      return z.array(z.enum(Object.keys(field.options)));
    case 'benefits':
      return z.array(z.string());
    case 'children':
      return z.array(childSchema);
    case 'postcode':
    case 'commune':
    case 'text':
      return z.string();
  }
};

/** A field that the stored profile lacks reads as null; a key that no field declares is kept. */
export const profileSchema = z.looseObject(
  Object.fromEntries(
    FIELD_NAMES.map(name => [name, createAnswerSchema(getField(name)).nullable().default(null)])
  )
) as unknown as z.ZodType<Profile>;
