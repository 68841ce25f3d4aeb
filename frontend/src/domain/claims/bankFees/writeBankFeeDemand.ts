import { type ClaimDemand, keepApplicable } from '../assessment';
import { formatCents, sumCents } from '../cents';
import { type BankFeeCalculation, type Excess, getExcessCents } from './calculateBankFees';
import { formatPeriod } from './formatPeriod';
import type { CapRule } from './listCharges';

const CHARTER = 'charte d’inclusion bancaire';

const RULE_CITATIONS: Record<CapRule, string> = {
  intervention: 'Commissions d’intervention, plafond par opération (article R312-4-1)',
  intervention_reduced: 'Commissions d’intervention, plafond par opération (article R312-4-2)',
  intervention_month: 'Commissions d’intervention, plafond mensuel (article R312-4-1)',
  intervention_reduced_month: 'Commissions d’intervention, plafond mensuel (article R312-4-2)',
  rejected_cheque: 'Rejet de chèque (article D131-25)',
  rejected_payment: 'Rejet de prélèvement ou de virement (article D133-6)',
  repeated_payment: 'Nouveau rejet d’un même paiement (articles L133-26 et D133-6)',
  administrative_seizure: 'Saisie administrative (article L262 du livre des procédures fiscales)',
  inactive_account_year: 'Compte inactif (article R312-19)',
  regulated_savings: 'Épargne réglementée inactive (article R312-19)',
  estate: 'Frais de succession (article L312-1-4-1)',
  overall_month: `Frais d’incident, plafond mensuel (${CHARTER})`,
  overall_year: `Frais d’incident, plafond annuel (${CHARTER})`,
};

const describeExcesses = (excesses: Excess[]): string => {
  const periods = [...new Set(excesses.map(excess => formatPeriod(excess.period)))];
  const span = periods.length > 2 ? `${periods[0]} – ${periods.at(-1)}` : periods.join(' et ');
  const charged = formatCents(sumCents(excesses.map(excess => excess.chargedCents)));
  const allowed = formatCents(sumCents(excesses.map(excess => excess.capCents)));
  return `${span}, ${charged} au lieu de ${allowed}`;
};

/** One item per rule, so that the letter stays on a page however many fees there are. */
const listItems = ({ excesses, refundedCents }: BankFeeCalculation): ClaimDemand['items'] =>
  keepApplicable([
    ...[...new Set(excesses.map(excess => excess.rule))].map(rule => {
      const ruleExcesses = excesses.filter(excess => excess.rule === rule);
      return {
        label: `${RULE_CITATIONS[rule]}, ${describeExcesses(ruleExcesses)}`,
        cents: sumCents(ruleExcesses.map(getExcessCents)),
      };
    }),
    refundedCents > 0 && { label: 'Déjà remboursé', cents: -refundedCents },
  ]);

export const writeBankFeeDemand = (calculation: BankFeeCalculation): ClaimDemand => ({
  subject: 'remboursement de frais bancaires',
  paragraphs: [
    'Des frais prélevés sur mon compte dépassent les plafonds applicables. Ce trop-perçu doit m’être restitué (article 1302 du code civil). Sauf mention contraire, les articles cités ci-dessous sont ceux du code monétaire et financier.',
  ],
  items: listItems(calculation),
  requests: keepApplicable([
    calculation.shouldRequestFragileStatus &&
      'Ces incidents étant répétés, je vous demande aussi d’examiner ma situation de fragilité financière (article R312-4-3) et de me proposer l’offre spécifique.',
  ]),
  enclosures: 'des relevés de compte concernés',
});
