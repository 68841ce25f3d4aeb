import { CATALOGUE_SITUATIONS } from './catalogue/situations';

export const SITUATION_OPTIONS = {
  income_change: 'Mes revenus ont changé ou cessé depuis moins de deux ans',
  other_income: 'J’ai plusieurs sortes de revenus',
  studies: 'Je fais des études en plus de mon emploi',
  young_worker: 'J’ai moins de 25 ans et déjà deux ans de travail',
  pregnancy: 'Grossesse ou naissance récente',
  separation: 'Je vis sans conjoint depuis peu',
  disability: 'J’ai un handicap ou une maladie durable',
  savings: 'J’ai de l’épargne ou un bien autre que mon logement',
  ...CATALOGUE_SITUATIONS,
} as const;

export type Situation = keyof typeof SITUATION_OPTIONS;
