import { sumNumbers } from '../../collections';
import { type ClaimDemand, keepApplicable } from '../assessment';
import { formatCents } from '../cents';
import { type BankFeeCalculation, type Excess, getExcessCents } from './calculateBankFees';
import { formatPeriod } from './formatPeriod';
import type { CapRule } from './listCharges';
import type { CustomerType } from './readBankFeeInputs';

const CHARTER = 'charte d’inclusion bancaire';
const INACTIVE_ACCOUNT_BASIS = 'article R312-19 et arrêté du 21 septembre 2015';

/** The ground for the lower caps, which the letter must state. */
const CUSTOMER_STATUSES: Record<CustomerType, string | false> = {
  standard: false,
  fragile: 'À la date de ces frais, ma situation de fragilité financière était reconnue.',
  specific_offer: 'À la date de ces frais, j’étais titulaire de l’offre spécifique.',
  basic_account: 'Mon compte a été ouvert au titre du droit au compte.',
};
/** These caps can apply to fees that an earlier cap has already lowered. */
const CUMULATIVE_RULES: CapRule[] = [
  'intervention_month',
  'intervention_reduced_month',
  'overall_month',
  'overall_year',
];

const RULE_CITATIONS: Record<CapRule, string> = {
  intervention: 'Commissions d’intervention, plafond par opération (article R312-4-1)',
  intervention_reduced: 'Commissions d’intervention, plafond par opération (article R312-4-2)',
  intervention_month: 'Commissions d’intervention, plafond mensuel (article R312-4-1)',
  intervention_reduced_month: 'Commissions d’intervention, plafond mensuel (article R312-4-2)',
  rejected_cheque: 'Rejet de chèque (article D131-25)',
  rejected_payment: 'Rejet de prélèvement ou de virement (article D133-6)',
  repeated_payment: 'Nouveau rejet d’un même paiement (articles L133-26 et D133-6)',
  administrative_seizure: 'Saisie administrative (article L262 du livre des procédures fiscales)',
  inactive_account_year: `Compte inactif (${INACTIVE_ACCOUNT_BASIS})`,
  regulated_savings: `Épargne réglementée inactive (${INACTIVE_ACCOUNT_BASIS})`,
  estate: 'Frais de succession (articles L312-1-4-1 et D312-1-3)',
  overall_month: `Frais d’incident, plafond mensuel (${CHARTER})`,
  overall_year: `Frais d’incident, plafond annuel (${CHARTER})`,
};

const listRules = (excesses: Excess[]): CapRule[] => [...new Set(excesses.map(({ rule }) => rule))];

const describeExcesses = (excesses: Excess[]): string => {
  const periods = [...new Set(excesses.map(excess => formatPeriod(excess.period)))];
  const span = periods.length > 2 ? `${periods[0]} – ${periods.at(-1)}` : periods.join(' et ');
  const charged = formatCents(sumNumbers(excesses.map(excess => excess.chargedCents)));
  const allowed = formatCents(sumNumbers(excesses.map(excess => excess.capCents)));
  return `${span}, ${charged} au lieu de ${allowed}`;
};

/** One item per rule, so that the letter stays on a page however many fees there are. */
const listItems = ({ excesses, refundedCents }: BankFeeCalculation): ClaimDemand['items'] =>
  keepApplicable([
    ...listRules(excesses).map(rule => {
      const ruleExcesses = excesses.filter(excess => excess.rule === rule);
      return {
        label: `${RULE_CITATIONS[rule]}, ${describeExcesses(ruleExcesses)}`,
        cents: sumNumbers(ruleExcesses.map(getExcessCents)),
      };
    }),
    refundedCents > 0 && { label: 'Déjà remboursé', cents: -refundedCents },
  ]);

const describeFacts = (rules: CapRule[], customerType: CustomerType): string => {
  const hasOwnFees = rules.some(rule => rule !== 'estate');
  const accounts = keepApplicable([
    hasOwnFees && 'sur mon compte',
    rules.includes('estate') && 'sur une succession dans laquelle j’ai des droits',
  ]);
  return keepApplicable([
    `Des frais prélevés ${accounts.join(' et ')} dépassent les plafonds applicables.`,
    hasOwnFees && CUSTOMER_STATUSES[customerType],
    'Ce trop-perçu doit être restitué (article 1302 du code civil).',
  ]).join(' ');
};

const introduceItems = (rules: CapRule[]): string =>
  keepApplicable([
    'Chaque ligne ci-dessous se termine par le trop-perçu.',
    rules.slice(1).some(rule => CUMULATIVE_RULES.includes(rule)) &&
      'Un plafond mensuel ou annuel porte sur les frais déjà ramenés aux plafonds précédents.',
    'Sauf mention contraire, les articles cités sont ceux du code monétaire et financier.',
  ]).join(' ');

export const writeBankFeeDemand = (
  calculation: BankFeeCalculation,
  customerType: CustomerType
): ClaimDemand => ({
  subject: 'remboursement de frais bancaires',
  paragraphs: [
    describeFacts(listRules(calculation.excesses), customerType),
    introduceItems(listRules(calculation.excesses)),
  ],
  items: listItems(calculation),
  requests: keepApplicable([
    calculation.shouldRequestFragileStatus &&
      'Ces incidents étant répétés, je vous demande aussi d’examiner ma situation de fragilité financière (article R312-4-3) et de me proposer l’offre spécifique.',
  ]),
  enclosures: 'des relevés de compte concernés',
});
