import { anyOf, hasSituation, isFalse, isOneOf } from '../../conditions';
import { type Condition, defineFields } from '../../fieldDefinition';
import { MONTHLY_AMOUNT } from '../income';

/** A jobseeker with no income and unexhausted rights may be owed the benefit without ticking `job_loss`. */
const UNPAID_JOBSEEKER: Condition[] = [
  isOneOf('employment', 'jobseeker'),
  { field: 'monthlyNetIncome', test: answer => answer === 0 },
  isFalse('hasExhaustedUnemploymentBenefit'),
];

/** The result holds when one of `conditions` does, or when all of `UNPAID_JOBSEEKER` do. */
const includeUnpaidJobseeker = (...conditions: Condition[]): Condition[] =>
  UNPAID_JOBSEEKER.map(jobseekerCondition => anyOf(...conditions, jobseekerCondition));

const JOB = {
  kind: 'required',
  section: 'income',
  appliesWhen: [isOneOf('employment', 'employed', 'fixed_term', 'apprentice', 'student')],
  why: 'Plusieurs aides dépendent de votre employeur et de votre contrat.',
} as const;

const JOB_LOSS = {
  kind: 'required',
  section: 'income',
  appliesWhen: includeUnpaidJobseeker(hasSituation('job_loss')),
  why: 'L’allocation chômage dépend de la fin du contrat et du temps travaillé.',
} as const;

const RETURN_TO_WORK = {
  kind: 'required',
  section: 'income',
  appliesWhen: [hasSituation('return_to_work')],
  why: 'France Travail aide selon votre démarche, vos horaires et votre trajet.',
} as const;

export const WORK_FIELDS = defineFields({
  employerSector: {
    ...JOB,
    type: 'choice',
    options: {
      private: 'Entreprise, association ou particulier',
      farm: 'Secteur agricole',
      public: 'Fonction publique',
    },
    question: 'Pour quel type d’employeur travaillez-vous ?',
    label: 'Type d’employeur',
    hint: 'Un salarié agricole dépend de la MSA.',
  },
  currentJobStartDate: {
    ...JOB,
    type: 'date',
    range: 'any',
    appliesWhen: [anyOf(isOneOf('moveStage', 'before_lease'), isOneOf('employment', 'apprentice'))],
    question: 'Depuis quand occupez-vous votre poste actuel ?',
    label: 'Début du poste actuel',
    hint: 'La date d’embauche ou de votre dernière mutation. En alternance, le début du contrat.',
    why: 'La garantie Visale et l’aide Mobili-Jeune dépendent de cette date.',
  },
  monthlyGrossPay: {
    ...JOB,
    ...MONTHLY_AMOUNT,
    appliesWhen: includeUnpaidJobseeker(
      hasSituation('job_loss', 'work_incapacity'),
      isOneOf('employment', 'apprentice')
    ),
    question: 'Quel est votre salaire brut mensuel habituel ?',
    label: 'Salaire brut',
    hint: 'Ligne « salaire brut » de la fiche de paie, avant tout arrêt. Sans les indemnités de fin de contrat.',
    why: 'Le chômage, les indemnités maladie et certains plafonds partent du salaire brut.',
  },
  weeklyWorkHours: {
    ...JOB,
    type: 'integer',
    unit: 'hour',
    max: 80,
    appliesWhen: includeUnpaidJobseeker(hasSituation('job_loss', 'unrefunded_commuting')),
    question: 'Combien d’heures par semaine votre contrat prévoit-il ?',
    label: 'Heures de travail par semaine',
    hint: 'Si le contrat est terminé, indiquez ses heures.',
    why: 'Un temps partiel peut réduire le montant.',
  },
  commutingPassCost: {
    ...JOB,
    ...MONTHLY_AMOUNT,
    appliesWhen: [hasSituation('unrefunded_commuting')],
    question: 'Combien coûte votre abonnement par mois ?',
    label: 'Abonnement de transport',
    hint: 'Pour un abonnement annuel, divisez par 12.',
    why: 'Votre employeur doit en payer une partie.',
  },
  jobLossReason: {
    ...JOB_LOSS,
    type: 'choice',
    options: {
      involuntary: 'Licenciement, fin de contrat ou rupture conventionnelle',
      legitimate_resignation: 'Démission pour un motif légitime',
      resignation: 'Autre démission ou abandon de poste',
    },
    question: 'Comment votre contrat prend-il fin ?',
    label: 'Motif de la fin de contrat',
    hint: 'Suivre son conjoint qui déménage est un exemple de motif légitime.',
  },
  jobLossDate: {
    ...JOB_LOSS,
    type: 'date',
    range: 'any',
    question: 'Quelle est la date de fin de votre contrat ?',
    label: 'Date de fin du contrat',
    hint: 'Elle figure sur le certificat de travail ou l’attestation de l’employeur.',
  },
  recentWorkMonths: {
    ...JOB_LOSS,
    type: 'integer',
    unit: 'month',
    max: 36,
    question:
      'Combien de mois avez-vous travaillé dans les 2 ans avant la fin du dernier contrat ?',
    label: 'Mois travaillés',
    hint: 'Tous contrats réunis, sauf ceux déjà indemnisés. Dès 55 ans, comptez sur 3 ans. Sinon, 0.',
  },
  monthsBetweenContracts: {
    ...JOB_LOSS,
    type: 'integer',
    unit: 'month',
    max: 36,
    question: 'Pendant ces 2 ou 3 ans, combien de mois séparent vos contrats ?',
    label: 'Mois entre deux contrats',
    hint: 'Comptez seulement les trous entre deux contrats. Sans interruption, indiquez 0.',
  },
  isFirstUnemploymentClaim: {
    ...JOB_LOSS,
    type: 'boolean',
    question: 'Est-ce votre première allocation chômage ?',
    label: 'Première allocation chômage',
    hint: 'Répondez oui si la dernière date de plus de 20 ans.',
  },
  returnToWorkStep: {
    ...RETURN_TO_WORK,
    type: 'choice',
    options: {
      job: 'Je commence un emploi',
      approved_training: 'Je commence une formation validée par France Travail',
      other_training: 'Je commence une autre formation',
      interview: 'Je passe un entretien ou un concours',
    },
    question: 'Quelle est votre prochaine étape ?',
    label: 'Démarche en cours',
    hint: 'Choisissez la plus proche.',
  },
  newActivityWeeklyHours: {
    ...RETURN_TO_WORK,
    type: 'integer',
    unit: 'hour',
    min: 1,
    max: 80,
    appliesWhen: [isOneOf('returnToWorkStep', 'job', 'approved_training')],
    question: 'Combien d’heures par semaine y passerez-vous ?',
    label: 'Heures de l’emploi ou de la formation',
    hint: 'Voir le contrat ou l’attestation de formation.',
  },
  hasRecentWorkHistory: {
    ...RETURN_TO_WORK,
    type: 'boolean',
    appliesWhen: [isOneOf('returnToWorkStep', 'approved_training')],
    question: 'Avez-vous déjà été salarié 6 mois sur un an ?',
    label: 'Emploi salarié avant la formation',
    hint: 'Un an de travail sur deux ans compte aussi.',
    why: 'La rémunération des jeunes est alors plus élevée.',
  },
  jobRoundTripKm: {
    ...RETURN_TO_WORK,
    type: 'integer',
    unit: 'km',
    max: 5000,
    question: 'Quelle distance ferez-vous, aller et retour ?',
    label: 'Distance aller-retour',
    hint: 'En kilomètres, depuis votre domicile.',
  },
  jobRoundTripMinutes: {
    ...RETURN_TO_WORK,
    type: 'integer',
    unit: 'number',
    max: 1440,
    question: 'Combien de minutes dure cet aller-retour ?',
    label: 'Minutes de trajet aller-retour',
    hint: 'Pour 1 h 30, indiquez 90.',
  },
});
