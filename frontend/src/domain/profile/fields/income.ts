import { HAS_CHILDREN, hasSituation, isOneOf, isTrue } from '../conditions';
import { defineFields } from '../fieldDefinition';

const EMPLOYMENT_OPTIONS = {
  employed: 'Salarié en CDI ou fonctionnaire',
  fixed_term: 'Salarié en CDD ou en intérim',
  self_employed: 'Indépendant ou micro-entrepreneur',
  apprentice: 'En apprentissage',
  student: 'Étudiant, avec ou sans emploi',
  jobseeker: 'En recherche d’emploi',
  retired: 'À la retraite',
  inactive: 'Sans activité',
} as const;

export const MONTHLY_AMOUNT = { type: 'amount', unit: 'eur_month', max: 100_000 } as const;

/** Names the document and the line to read, for each value of `employmentField`. */
const listIncomeHints = (employmentField: string) => [
  {
    when: isOneOf(employmentField, 'jobseeker'),
    hint: 'Allocation chômage du mois dernier : « montant net social » du relevé France Travail. Sans l’ASS ni le RSA. Sinon, 0.',
  },
  {
    when: isOneOf(employmentField, 'retired'),
    hint: 'Total des retraites du mois dernier : « montant net social » des relevés. Sans le minimum vieillesse.',
  },
  {
    when: isOneOf(employmentField, 'self_employed'),
    hint: 'Bénéfice moyen des 3 derniers mois. En micro-entreprise : chiffre d’affaires moins l’abattement fiscal.',
  },
  {
    when: isOneOf(employmentField, 'student'),
    hint: 'Salaire du mois dernier : ligne « montant net social ». Sans bourse, gratification de stage ni aide des parents. Sinon, 0.',
  },
  {
    when: isOneOf(employmentField, 'inactive'),
    hint: 'Pensions ou rentes du mois dernier : « montant net social ». Sans les aides de la Caf. Sinon, 0.',
  },
];

const WAGE_HINT =
  'Ligne « montant net social » de la fiche de paie du mois dernier, tous emplois réunis. Sans les aides de la Caf.';

export const INCOME_FIELDS = defineFields({
  employment: {
    type: 'choice',
    options: EMPLOYMENT_OPTIONS,
    kind: 'required',
    section: 'income',
    question: 'Quelle est votre activité principale ?',
    label: 'Activité',
    hint: 'En arrêt maladie ou en congé, choisissez votre activité habituelle.',
    why: 'Un salaire, une allocation chômage et une retraite ne comptent pas de la même façon.',
  },
  monthlyNetIncome: {
    ...MONTHLY_AMOUNT,
    kind: 'required',
    section: 'income',
    question: 'Quel est votre revenu net par mois ?',
    label: 'Revenu mensuel',
    hint: WAGE_HINT,
    why: 'La plupart des aides diminuent quand les revenus augmentent.',
    variants: listIncomeHints('employment'),
  },
  hasWorkedFiveOfLastTenYears: {
    type: 'boolean',
    kind: 'required',
    section: 'income',
    appliesWhen: [isOneOf('employment', 'jobseeker')],
    question: 'Avez-vous travaillé 5 ans dans les 10 ans avant votre dernière fin de contrat ?',
    label: '5 ans de travail en 10 ans',
    hint: 'Temps plein ou partiel. Un arrêt pour élever un enfant compte un an, trois au plus.',
    why: 'C’est une condition de l’allocation de solidarité spécifique (ASS).',
  },
  hasExhaustedUnemploymentBenefit: {
    type: 'boolean',
    kind: 'required',
    section: 'income',
    appliesWhen: [
      isOneOf('employment', 'jobseeker'),
      { field: 'monthlyNetIncome', test: answer => answer === 0 },
    ],
    question: 'Avez-vous épuisé vos droits à l’allocation chômage ?',
    label: 'Fin de droits au chômage',
    hint: 'Si vous ne l’avez pas encore demandée, répondez non.',
    why: 'L’allocation de solidarité spécifique (ASS) vient après l’allocation chômage.',
  },
  workedHoursInLastThreeYears: {
    type: 'integer',
    unit: 'hour',
    max: 10_000,
    kind: 'required',
    section: 'income',
    appliesWhen: [hasSituation('young_worker')],
    inactiveAssumption:
      'Vous n’avez pas travaillé deux ans à temps plein ces trois dernières années.',
    question: 'Combien d’heures avez-vous travaillé ces 3 dernières années ?',
    label: 'Heures travaillées en 3 ans',
    hint: 'Additionnez les cumuls de vos fiches de paie. Un an à temps plein fait environ 1 600 heures.',
    why: 'Les jeunes qui ont assez travaillé peuvent recevoir le RSA.',
  },
  partnerEmployment: {
    type: 'choice',
    options: EMPLOYMENT_OPTIONS,
    kind: 'required',
    section: 'income',
    appliesWhen: [isTrue('hasPartner')],
    question: 'Quelle est l’activité principale de votre conjoint ?',
    label: 'Activité du conjoint',
    hint: 'En arrêt maladie ou en congé, choisissez son activité habituelle.',
    why: 'Deux revenus d’activité relèvent certains plafonds.',
  },
  partnerIncome: {
    ...MONTHLY_AMOUNT,
    kind: 'required',
    section: 'income',
    appliesWhen: [isTrue('hasPartner')],
    question: 'Quel est le revenu net par mois de votre conjoint ?',
    label: 'Revenu mensuel du conjoint',
    hint: WAGE_HINT,
    why: 'Les revenus du couple s’additionnent pour la plupart des aides.',
    variants: listIncomeHints('partnerEmployment'),
  },
  monthlyChildSupport: {
    ...MONTHLY_AMOUNT,
    kind: 'required',
    section: 'income',
    appliesWhen: [HAS_CHILDREN],
    question: 'Quelle pension alimentaire recevez-vous par mois ?',
    label: 'Pension alimentaire reçue',
    hint: 'Le total réellement versé par l’autre parent, pour tous vos enfants. Sinon, 0.',
    why: 'Elle compte dans vos ressources. Si elle est faible ou impayée, la Caf peut la compléter.',
  },
  referenceTaxIncome: {
    type: 'amount',
    unit: 'eur_year',
    kind: 'assumed',
    defaultValue: 0,
    assumption: 'Votre revenu fiscal de référence est estimé d’après vos revenus mensuels.',
    section: 'income',
    question: 'Quel est le revenu fiscal de référence de votre foyer ?',
    label: 'Revenu fiscal de référence',
    hint: 'En première page du dernier avis d’impôt. En couple avec deux avis, additionnez-les.',
    why: 'Les aides aux familles, les bourses et le chèque énergie dépendent des revenus passés.',
  },
});
