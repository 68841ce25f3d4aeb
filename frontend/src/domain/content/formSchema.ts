import { z } from 'zod';

import { httpsUrlSchema, textSchema } from './commonSchema';

export const formTemplateSchema = z.object({
  title: textSchema,
  cerfaNumber: textSchema,
  officialUrl: httpsUrlSchema,
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  fields: z.array(
    z.looseObject({
      label: textSchema,
      /** Names of the AcroForm fields that this entry writes; absent for text at coordinates. */
      fieldNames: z.array(textSchema).optional(),
    })
  ),
});

export type FormTemplate = z.infer<typeof formTemplateSchema>;
