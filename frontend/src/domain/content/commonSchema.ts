import { z } from 'zod';

export const identifierSchema = z.string().regex(/^[a-z][a-z0-9_]*$/);
export const isoDateSchema = z.iso.date();
export const httpsUrlSchema = z.string().regex(/^https:\/\/\S+$/);
export const textSchema = z.string().min(1);

export const sourceSchema = z.object({
  label: textSchema,
  /** Absent when the text is cited without an official address. */
  url: httpsUrlSchema.optional(),
  /** Last revision of the source; the Licence Ouverte requires it to be shown. */
  updatedAt: isoDateSchema.optional(),
});

export const categorySchema = z.enum([
  'housing',
  'income',
  'work',
  'family',
  'education',
  'health',
  'disability',
  'senior',
  'energy',
  'transport',
  'bank',
  'procedures',
]);

/** A `ratio` is stored as a fraction (0.1) and displayed as a percentage (10 %). */
export const unitSchema = z.enum([
  'eur',
  'eur_hour',
  'eur_day',
  'eur_month',
  'eur_quarter',
  'eur_year',
  'ratio',
  'count',
  'number',
  'year',
  'month',
  'week',
  'day',
  'hour',
  'km',
]);

export type Source = z.infer<typeof sourceSchema>;
export type Category = z.infer<typeof categorySchema>;
export type Unit = z.infer<typeof unitSchema>;
