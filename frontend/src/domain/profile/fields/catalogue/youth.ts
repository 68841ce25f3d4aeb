import { anyOf, IS_RENTING, IS_STUDENT, isOneOf } from '../../conditions';
import { defineFields } from '../../fieldDefinition';

const APPRENTICE = {
  kind: 'required',
  section: 'housing',
  appliesWhen: [
    isOneOf('employment', 'apprentice'),
    anyOf(IS_RENTING, isOneOf('moveStage', 'before_lease')),
  ],
  why: 'L’aide Mobili-Jeune vise les logements pris pour l’alternance.',
} as const;

const STUDENT = {
  kind: 'required',
  section: 'studies',
  appliesWhen: [IS_STUDENT],
  why: 'Le Crous ajoute des aides à certaines étapes des études.',
} as const;

const YOUNG_ADULT = {
  kind: 'required',
  section: 'situations',
  why: 'Une aide destinée aux jeunes en dépend.',
} as const;

export const YOUTH_FIELDS = defineFields({
  previousHomeTravelMinutes: {
    ...APPRENTICE,
    type: 'integer',
    unit: 'number',
    max: 1440,
    question: 'À combien de minutes de votre adresse d’avant l’alternance habitez-vous ?',
    label: 'Minutes depuis votre ancienne adresse',
    hint: 'Pour un aller, depuis votre logement actuel ou futur. Sans déménagement, indiquez 0.',
  },
  paysTwoRents: {
    ...APPRENTICE,
    type: 'boolean',
    question: 'Payez-vous deux loyers pendant votre alternance ?',
    label: 'Deux loyers',
    hint: 'Il faut avoir signé deux baux.',
  },
  studyStage: {
    ...STUDENT,
    type: 'choice',
    options: {
      first_year: 'Première année, juste après le bac',
      second_or_third_year: 'Deuxième ou troisième année, sans redoublement',
      master_first_year: 'Master 1, juste après une licence générale',
      other: 'Autre situation',
    },
    question: 'Où en êtes-vous dans vos études ?',
    label: 'Année d’études',
    hint: 'Répondez pour l’année universitaire en cours.',
  },
  hasHighestBacHonours: {
    ...STUDENT,
    type: 'boolean',
    appliesWhen: [isOneOf('studyStage', 'first_year', 'second_or_third_year')],
    question: 'Avez-vous eu la mention « très bien » au bac ?',
    label: 'Mention « très bien »',
    hint: 'Voir votre relevé de notes.',
  },
  hadHighSchoolGrant: {
    ...STUDENT,
    type: 'boolean',
    appliesWhen: [isOneOf('studyStage', 'first_year')],
    question: 'Aviez-vous une bourse de lycée l’an dernier ?',
    label: 'Bourse de lycée',
    hint: 'Elle était versée à vos parents chaque trimestre.',
  },
  hasMovedForStudies: {
    ...STUDENT,
    type: 'boolean',
    appliesWhen: [isOneOf('studyStage', 'first_year', 'master_first_year')],
    question: 'Avez-vous changé d’académie pour cette rentrée ?',
    label: 'Changement d’académie',
    hint: 'En master, répondez oui seulement si vous avez changé de région.',
  },
  householdTaxBracket: {
    ...YOUNG_ADULT,
    type: 'choice',
    options: {
      none: 'Non, il n’est pas imposable',
      first: 'Oui, dans la première tranche',
      higher: 'Oui, dans une tranche supérieure',
    },
    appliesWhen: [isOneOf('employment', 'jobseeker', 'inactive', 'fixed_term')],
    question: 'Votre foyer fiscal paie-t-il l’impôt sur le revenu ?',
    label: 'Imposition du foyer',
    hint: 'Si vous êtes rattaché à vos parents, voyez leur avis. La tranche y est appelée « taux marginal ».',
  },
  plansFirstDrivingCourse: {
    ...YOUNG_ADULT,
    type: 'boolean',
    question: 'Comptez-vous vous inscrire au permis pour la première fois ?',
    label: 'Premier permis',
    hint: 'Permis voiture ou moto.',
  },
});
