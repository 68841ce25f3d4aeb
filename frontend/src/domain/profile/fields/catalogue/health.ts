import { hasSituation, isFalse, isOneOf } from '../../conditions';
import { defineFields } from '../../fieldDefinition';
import { MONTHLY_AMOUNT } from '../income';

const WORK_INCAPACITY = {
  kind: 'required',
  section: 'health',
  appliesWhen: [hasSituation('work_incapacity')],
  why: 'L’Assurance maladie indemnise selon votre état et votre travail passé.',
} as const;

const INVALIDITY = {
  kind: 'required',
  section: 'health',
  appliesWhen: [isOneOf('workIncapacityKind', 'invalidity')],
  why: 'La pension d’invalidité et son complément en dépendent.',
} as const;

const AUTONOMY = {
  kind: 'required',
  section: 'health',
  appliesWhen: [hasSituation('loss_of_autonomy', 'disability')],
  why: 'Les aides à l’autonomie dépendent de vos difficultés et de votre âge.',
} as const;

const CAREGIVING = {
  kind: 'required',
  section: 'health',
  appliesWhen: [hasSituation('caregiving')],
  why: 'L’allocation du proche aidant en dépend.',
} as const;

export const HEALTH_FIELDS = defineFields({
  workIncapacityKind: {
    ...WORK_INCAPACITY,
    type: 'choice',
    options: {
      sick_leave: 'Je suis en arrêt maladie',
      invalidity: 'Ma capacité de travail est durablement réduite',
    },
    question: 'Quelle est votre situation de santé ?',
    label: 'Arrêt ou invalidité',
    hint: 'Un accident du travail ou une maladie professionnelle suit d’autres règles.',
  },
  hoursWorkedLastQuarter: {
    ...WORK_INCAPACITY,
    type: 'integer',
    unit: 'hour',
    max: 1000,
    appliesWhen: [isOneOf('workIncapacityKind', 'sick_leave')],
    question: 'Combien d’heures avez-vous travaillé dans les 3 mois avant l’arrêt ?',
    label: 'Heures travaillées avant l’arrêt',
    hint: 'Trois mois à temps plein font environ 455 heures.',
  },
  receivesInvalidityPension: {
    ...INVALIDITY,
    type: 'boolean',
    question: 'Touchez-vous déjà une pension d’invalidité ?',
    label: 'Pension d’invalidité perçue',
    hint: 'Si oui, elle doit figurer dans les revenus que vous avez indiqués.',
  },
  invalidityCategory: {
    ...INVALIDITY,
    type: 'choice',
    options: {
      first: 'Catégorie 1 : je peux encore travailler',
      second: 'Catégorie 2 : je ne peux plus travailler',
      third: 'Catégorie 3 : j’ai aussi besoin d’une aide constante',
      not_assessed: 'Pas encore fixée',
    },
    appliesWhen: [
      isFalse('receivesInvalidityPension'),
      isOneOf('workIncapacityKind', 'invalidity'),
    ],
    question: 'Quelle catégorie d’invalidité vous est reconnue ?',
    label: 'Catégorie d’invalidité',
    hint: 'Le médecin-conseil de l’Assurance maladie la fixe.',
  },
  hoursWorkedLastYear: {
    ...INVALIDITY,
    type: 'integer',
    unit: 'hour',
    max: 4000,
    appliesWhen: [
      isFalse('receivesInvalidityPension'),
      isOneOf('workIncapacityKind', 'invalidity'),
    ],
    question: 'Combien d’heures avez-vous travaillé dans l’année avant l’arrêt ?',
    label: 'Heures travaillées sur un an',
    hint: 'Un an à temps plein fait environ 1 600 heures.',
  },
  bestYearsGrossPay: {
    ...INVALIDITY,
    ...MONTHLY_AMOUNT,
    appliesWhen: [
      isFalse('receivesInvalidityPension'),
      isOneOf('workIncapacityKind', 'invalidity'),
    ],
    question: 'Quel était votre salaire brut mensuel dans vos 10 meilleures années ?',
    label: 'Salaire des meilleures années',
    hint: 'Une moyenne suffit. Voir votre relevé de carrière.',
  },
  dailyDifficulty: {
    ...AUTONOMY,
    type: 'choice',
    options: {
      one_impossible: 'Une activité essentielle m’est impossible',
      two_serious: 'Deux activités au moins sont très difficiles',
      lesser: 'Mes difficultés sont plus légères',
    },
    question: 'Quelles difficultés avez-vous au quotidien ?',
    label: 'Difficultés au quotidien',
    hint: 'Par exemple : marcher, vous laver, voir, entendre, communiquer ou vous repérer.',
  },
  hasEarlyDisability: {
    ...AUTONOMY,
    type: 'boolean',
    question: 'Ces difficultés existaient-elles avant vos 60 ans ?',
    label: 'Difficultés apparues avant 60 ans',
    hint: 'Un document médical devra le montrer.',
  },
  girLevel: {
    ...AUTONOMY,
    type: 'choice',
    options: {
      not_assessed: 'Pas encore évalué',
      gir_1: 'Gir 1',
      gir_2: 'Gir 2',
      gir_3: 'Gir 3',
      gir_4: 'Gir 4',
      gir_5_or_6: 'Gir 5 ou 6',
    },
    appliesWhen: [hasSituation('loss_of_autonomy')],
    question: 'Votre niveau de dépendance a-t-il été évalué ?',
    label: 'Niveau de dépendance (Gir)',
    hint: 'Il est appelé « Gir » sur le courrier du département ou de la caisse de retraite.',
  },
  isCaredPersonRecognised: {
    ...CAREGIVING,
    type: 'boolean',
    question: 'Le handicap ou la dépendance de votre proche est-il reconnu ?',
    label: 'Dépendance du proche reconnue',
    hint: 'Incapacité d’au moins 80 %, allocation personnalisée d’autonomie (APA) ou majoration pour tierce personne.',
  },
  caregivingDays: {
    ...CAREGIVING,
    type: 'integer',
    unit: 'day',
    max: 31,
    question: 'Combien de jours par mois cessez-vous de travailler pour l’aider ?',
    label: 'Jours d’aide par mois',
    hint: 'Deux demi-journées font un jour.',
  },
});
