import { IS_STUDENT } from '../conditions';
import { defineFields } from '../fieldDefinition';

const STUDENT_FIELD = { kind: 'required', section: 'studies', appliesWhen: [IS_STUDENT] } as const;

export const STUDY_FIELDS = defineFields({
  isScholarshipStudent: {
    ...STUDENT_FIELD,
    type: 'boolean',
    question: 'Avez-vous déjà une bourse sur critères sociaux ?',
    label: 'Boursier',
    hint: 'Voir votre notification du Crous pour cette année.',
    why: 'L’aide au logement des boursiers est plus élevée.',
  },
  parentsAnnualIncome: {
    ...STUDENT_FIELD,
    type: 'amount',
    unit: 'eur_year',
    question: 'Quel est le revenu annuel de vos parents ?',
    label: 'Revenu annuel des parents',
    hint: 'Ligne « revenu brut global » de l’avis d’impôt reçu l’année avant votre rentrée.',
    why: 'La bourse étudiante dépend des revenus de vos parents.',
  },
  dependentSiblingCount: {
    ...STUDENT_FIELD,
    type: 'integer',
    unit: 'count',
    max: 20,
    question: 'Combien d’autres enfants vos parents ont-ils à charge ?',
    label: 'Frères et sœurs à charge',
    hint: 'Ceux de leur avis d’impôt, sans vous compter.',
    why: 'Chaque enfant à charge relève le plafond de la bourse.',
  },
  studentSiblingCount: {
    ...STUDENT_FIELD,
    type: 'integer',
    unit: 'count',
    max: 20,
    question: 'Parmi eux, combien font des études supérieures ?',
    label: 'Frères et sœurs étudiants',
    hint: 'Après le bac, sans vous compter.',
    why: 'Un frère ou une sœur étudiant relève davantage le plafond.',
  },
  studyDistanceKm: {
    ...STUDENT_FIELD,
    type: 'integer',
    unit: 'km',
    max: 25_000,
    question: 'À quelle distance de chez vos parents étudiez-vous ?',
    label: 'Distance du domicile familial',
    hint: 'En kilomètres, pour un aller.',
    why: 'L’éloignement relève le plafond de la bourse.',
  },
});
