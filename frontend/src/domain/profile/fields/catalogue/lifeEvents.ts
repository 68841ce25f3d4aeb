import { hasSituation, isOneOf } from '../../conditions';
import { defineFields } from '../../fieldDefinition';
import { MONTHLY_AMOUNT } from '../income';

const BEREAVEMENT = {
  kind: 'required',
  section: 'situations',
  appliesWhen: [hasSituation('bereavement')],
  why: 'Le capital décès et la pension de réversion en dépendent.',
} as const;

const SURVIVOR = {
  kind: 'required',
  section: 'situations',
  appliesWhen: [isOneOf('deceasedRelation', 'spouse', 'former_spouse')],
  why: 'La pension de réversion en dépend.',
} as const;

const HOME_SERVICES = {
  kind: 'required',
  section: 'situations',
  appliesWhen: [hasSituation('home_services')],
  why: 'Une partie de ces dépenses est remboursée par un crédit d’impôt.',
} as const;

const COURT_CASE = {
  kind: 'required',
  section: 'situations',
  appliesWhen: [hasSituation('court_case')],
  why: 'L’aide juridictionnelle ne paie pas ce qu’une assurance couvre.',
} as const;

export const LIFE_EVENT_FIELDS = defineFields({
  deceasedRelation: {
    ...BEREAVEMENT,
    type: 'choice',
    options: {
      spouse: 'Mon époux ou mon épouse',
      former_spouse: 'Mon ex-époux ou mon ex-épouse',
      pacs_partner: 'Mon ou ma partenaire de Pacs',
      parent_or_child: 'Mon parent ou mon enfant',
      other: 'Mon concubin, ma concubine ou un autre proche',
    },
    question: 'Qui était cette personne pour vous ?',
    label: 'Lien avec le défunt',
    hint: 'Nous sommes désolés de vous poser ces questions.',
  },
  deceasedStatus: {
    ...BEREAVEMENT,
    type: 'choice',
    options: {
      private_employee: 'Salariée du privé, au chômage indemnisé ou en invalidité',
      private_retiree: 'Retraitée du privé',
      civil_servant: 'Fonctionnaire, en activité ou à la retraite',
      other: 'Indépendante ou sans activité',
    },
    question: 'Quelle était la situation de cette personne ?',
    label: 'Situation du défunt',
    hint: 'Répondez pour les mois qui ont précédé le décès.',
  },
  deathDate: {
    ...BEREAVEMENT,
    type: 'date',
    range: 'past',
    question: 'Quelle est la date du décès ?',
    label: 'Date du décès',
    hint: 'Elle figure sur l’acte de décès.',
  },
  receivesSurvivorPension: {
    ...SURVIVOR,
    type: 'boolean',
    question: 'Touchez-vous déjà une pension de réversion ?',
    label: 'Pension de réversion perçue',
    hint: 'Si oui, elle doit figurer dans les revenus que vous avez indiqués.',
  },
  deceasedBasicPension: {
    ...SURVIVOR,
    ...MONTHLY_AMOUNT,
    question: 'Quelle était sa retraite de base, brute, par mois ?',
    label: 'Retraite de base du défunt',
    hint: 'Sans la complémentaire. Avant la retraite, prenez l’estimation de son relevé de carrière.',
  },
  deceasedQuarterCount: {
    ...SURVIVOR,
    type: 'integer',
    unit: 'count',
    max: 250,
    question: 'Combien de trimestres de retraite avait cette personne ?',
    label: 'Trimestres du défunt',
    hint: 'Voir son relevé de carrière. Une année complète fait 4 trimestres.',
  },
  raisedChildCount: {
    ...SURVIVOR,
    type: 'integer',
    unit: 'count',
    max: 20,
    question: 'Combien d’enfants avez-vous eus ou élevés ?',
    label: 'Enfants eus ou élevés',
    hint: 'Comptez aussi ceux qui sont adultes.',
  },
  homeServicesMonthlyCost: {
    ...HOME_SERVICES,
    ...MONTHLY_AMOUNT,
    question: 'Combien payez-vous par mois pour ces services ?',
    label: 'Services à domicile',
    hint: 'Après les aides reçues, avant le crédit d’impôt. Sans la garde d’enfant déjà indiquée.',
  },
  hasLegalExpensesInsurance: {
    ...COURT_CASE,
    type: 'boolean',
    question: 'Une assurance couvre-t-elle les frais de cette affaire ?',
    label: 'Protection juridique',
    hint: 'Cherchez « protection juridique » dans vos contrats habitation, auto ou bancaires.',
  },
});
