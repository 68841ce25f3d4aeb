import { HAS_CHILDREN, hasSituation, isOneOf } from '../../conditions';
import { defineFields } from '../../fieldDefinition';
import { MONTHLY_AMOUNT } from '../income';

const PARENTAL_LEAVE = {
  kind: 'required',
  section: 'household',
  appliesWhen: [hasSituation('parental_leave')],
  why: 'L’allocation de congé parental en dépend.',
} as const;

const CHILDCARE = {
  kind: 'required',
  section: 'household',
  appliesWhen: [hasSituation('childcare')],
  why: 'L’aide à la garde et le crédit d’impôt dépendent du mode de garde et de son coût.',
} as const;

const CHILD_DISABILITY = {
  kind: 'required',
  section: 'health',
  appliesWhen: [hasSituation('child_disability')],
  why: 'Les aides dépendent de l’état de votre enfant et de votre présence.',
} as const;

export const FAMILY_FIELDS = defineFields({
  parentalLeaveWorkPercent: {
    ...PARENTAL_LEAVE,
    type: 'integer',
    unit: 'number',
    max: 100,
    question: 'À quel pourcentage d’un temps plein travaillerez-vous ?',
    label: 'Temps de travail en congé parental (%)',
    hint: 'Indiquez 0 pour un arrêt total, 50 pour un mi-temps.',
  },
  hasParentalLeaveQuarters: {
    ...PARENTAL_LEAVE,
    type: 'boolean',
    question: 'Avez-vous validé 8 trimestres de retraite avant la naissance ?',
    label: 'Trimestres de retraite validés',
    hint: 'Sur 2 ans pour un enfant, hors chômage. Sur 4 ans pour deux enfants, 5 ans au-delà.',
  },
  hasTakenExtraBirthLeave: {
    ...PARENTAL_LEAVE,
    type: 'boolean',
    appliesWhen: [HAS_CHILDREN],
    question: 'Avez-vous déjà pris le congé supplémentaire de naissance ?',
    label: 'Congé supplémentaire de naissance pris',
    hint: 'Il s’ajoute au congé de maternité ou de paternité.',
    why: 'Chaque parent y a droit une fois par naissance.',
  },
  familyQuotient: {
    kind: 'required',
    section: 'household',
    type: 'amount',
    unit: 'eur',
    max: 100_000,
    appliesWhen: [HAS_CHILDREN],
    question: 'Quel est votre quotient familial à la Caf ou à la MSA ?',
    label: 'Quotient familial',
    hint: 'Cherchez-le dans votre compte. Ce n’est pas celui de l’avis d’impôt.',
    why: 'L’aide aux vacances en dépend.',
  },
  childcareMode: {
    ...CHILDCARE,
    type: 'choice',
    options: {
      childminder: 'Assistante maternelle agréée, que j’emploie',
      home_carer: 'Garde à domicile, que j’emploie',
      micro_creche: 'Micro-crèche à tarif libre',
      creche: 'Crèche, garderie ou centre de loisirs',
    },
    question: 'Quel est votre principal mode de garde ?',
    label: 'Mode de garde',
    hint: 'Si le tarif suit le barème de la Caf, choisissez « Crèche ».',
  },
  childcareMonthlyCost: {
    ...CHILDCARE,
    ...MONTHLY_AMOUNT,
    question: 'Combien coûte cette garde par mois, avant les aides ?',
    label: 'Coût de la garde',
    hint: 'La facture, ou le salaire net et les indemnités, pour tous vos enfants.',
  },
  childcareMonthlyHours: {
    ...CHILDCARE,
    type: 'integer',
    unit: 'hour',
    min: 1,
    max: 1500,
    appliesWhen: [isOneOf('childcareMode', 'childminder', 'home_carer', 'micro_creche')],
    question: 'Combien d’heures de garde payez-vous par mois ?',
    label: 'Heures de garde par mois',
    hint: 'Voir la facture ou la déclaration Pajemploi.',
  },
  childrenInCareCount: {
    ...CHILDCARE,
    type: 'integer',
    unit: 'count',
    min: 1,
    max: 10,
    question: 'Combien de vos jeunes enfants sont gardés ainsi ?',
    label: 'Enfants gardés',
    hint: 'Comptez ceux qui ne sont pas encore à l’école élémentaire.',
  },
  childDisabilityLevel: {
    ...CHILD_DISABILITY,
    type: 'choice',
    options: {
      at_least_80: '80 % ou plus',
      from_50_to_79: 'De 50 à 79 %, avec un accompagnement ou des soins',
      lower: 'Un taux inférieur, ou sans accompagnement',
      not_assessed: 'Pas encore évalué',
    },
    question: 'Quel taux d’incapacité est reconnu à votre enfant ?',
    label: 'Taux d’incapacité de l’enfant',
    hint: 'Il figure sur la décision de la maison départementale des personnes handicapées (MDPH).',
  },
  disabledChildCount: {
    ...CHILD_DISABILITY,
    type: 'integer',
    unit: 'count',
    min: 1,
    max: 10,
    question: 'Combien de vos enfants sont concernés ?',
    label: 'Enfants en situation de handicap',
    hint: 'Comptez ceux dont le handicap est reconnu ou à évaluer.',
  },
  parentalPresenceDays: {
    ...CHILD_DISABILITY,
    type: 'integer',
    unit: 'day',
    max: 31,
    question: 'Combien de jours par mois cessez-vous de travailler pour votre enfant ?',
    label: 'Jours de présence par mois',
    hint: 'Le médecin doit juger votre présence nécessaire. Sinon, indiquez 0.',
  },
});
