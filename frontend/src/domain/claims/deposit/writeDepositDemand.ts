import { formatDate } from '../../text/formatDate';
import { formatPercent } from '../../text/formatNumber';
import { type ClaimDemand, keepApplicable } from '../assessment';
import { formatCents } from '../cents';
import type { DepositCalculation } from './calculateDeposit';
import type { DepositInputs } from './readDepositInputs';

const describeRefund = (inputs: DepositInputs): string => {
  const { refundDate, refundedCents, provisionRefundedCents } = inputs;
  const scope = provisionRefundedCents > 0 ? 'Hors provision pour charges' : 'À ce jour';
  return refundDate === null
    ? `${scope}, rien ne m’a été restitué.`
    : `${scope}, j’ai reçu ${formatCents(refundedCents)}, le dernier versement datant du ${formatDate(refundDate)}.`;
};

const describeProvisionBalance = (inputs: DepositInputs, provisionCents: number): string => {
  const terms = keepApplicable([
    formatCents(provisionCents),
    inputs.finalChargesCents > 0 && `moins ${formatCents(inputs.finalChargesCents)} de charges`,
    inputs.provisionRefundedCents > 0 &&
      `moins ${formatCents(inputs.provisionRefundedCents)} déjà rendus`,
  ]);
  return `Solde de la provision pour charges${terms.length > 1 ? ` (${terms.join(', ')})` : ''}`;
};

const describeTimeLimit = (monthCount: number): string =>
  monthCount === 1 ? 'un délai d’un mois' : `un délai de ${monthCount} mois`;

const describeFacts = (inputs: DepositInputs, calculation: DepositCalculation): string =>
  keepApplicable([
    `J’ai versé un dépôt de garantie de ${formatCents(inputs.depositCents)} pour le logement que j’occupais.`,
    `J’en ai rendu les clés le ${formatDate(inputs.keyReturnDate)}.`,
    inputs.isInventoryMatching && 'Aucune dégradation n’a été constatée à ma sortie.',
    calculation.deductionCents > 0 &&
      `J’accepte une retenue de ${formatCents(calculation.deductionCents)}.`,
    describeRefund(inputs),
  ]).join(' ');

const describeLaw = (inputs: DepositInputs, calculation: DepositCalculation): string =>
  keepApplicable([
    `Selon l’article 22 de la loi n° 89-462 du 6 juillet 1989, le dépôt devait être restitué dans ${describeTimeLimit(calculation.limitMonths)} à compter de la remise des clés, soit au plus tard le ${formatDate(calculation.dueDate)}.`,
    calculation.penaltyCents > 0 &&
      `La somme due est majorée de ${formatPercent(calculation.penaltyRate)} du loyer mensuel hors charges pour chaque mois de retard commencé.`,
    inputs.leaseType === 'mobility' &&
      'Aucun dépôt ne pouvait d’ailleurs être exigé pour un bail mobilité (article 25-17).',
    inputs.isChargesFlatRate &&
      'Les charges étant forfaitaires, aucune provision ne peut être conservée.',
    calculation.provisionCents > 0 &&
      `La provision pour charges est limitée à ${formatPercent(calculation.provisionRate)} du dépôt ; je la compte pour ${formatCents(calculation.provisionCents)}, sous réserve de justificatifs.`,
    calculation.provisionBalanceCents > 0 &&
      'Le délai pour la solder après l’approbation des comptes de l’immeuble est dépassé.',
  ]).join(' ');

export const writeDepositDemand = (
  inputs: DepositInputs,
  calculation: DepositCalculation
): ClaimDemand => ({
  subject: 'restitution du dépôt de garantie',
  paragraphs: [describeFacts(inputs, calculation), describeLaw(inputs, calculation)],
  items: [
    { label: 'Dépôt de garantie restant dû', cents: calculation.balanceCents },
    {
      label: `Majoration de retard (${calculation.lateMonthCount} mois × ${formatPercent(calculation.penaltyRate)} de ${formatCents(inputs.rentCents)})`,
      cents: calculation.penaltyCents,
    },
    {
      label: describeProvisionBalance(inputs, calculation.provisionCents),
      cents: calculation.provisionBalanceCents,
    },
  ].filter(item => item.cents > 0),
  requests: keepApplicable([
    'Ma nouvelle adresse figure en tête de ce courrier.',
    calculation.balanceCents > 0 &&
      (inputs.isAddressGiven
        ? 'La majoration court jusqu’à la restitution complète.'
        : 'Si le retard se prolonge, je me réserve le droit de demander la majoration prévue par l’article 22.'),
    calculation.balanceCents > 0 &&
      'Si vous entendez retenir une autre somme, merci de m’en adresser les justificatifs.',
  ]),
  enclosures: 'du bail et des documents établis à mon départ',
});
