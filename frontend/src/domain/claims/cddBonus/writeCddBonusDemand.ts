import { formatDate } from '../../text/formatDate';
import { formatPercent } from '../../text/formatNumber';
import { type ClaimDemand, keepApplicable } from '../assessment';
import { formatCents } from '../cents';
import type { ContractBonus } from './calculateContractBonus';

interface DemandOptions {
  bonuses: ContractBonus[];
  isAgencyWork: boolean;
  leaveCents: number;
  isReceiptContested: boolean;
}

const FIXED_TERM_WORDING = {
  indemnity: 'indemnité de fin de contrat',
  work: 'pour vous en contrat à durée déterminée',
  bonusArticle: 'L1243-8',
  leaveArticle: 'L1242-16',
};
const AGENCY_WORDING = {
  indemnity: 'indemnité de fin de mission',
  work: 'en intérim par votre intermédiaire',
  bonusArticle: 'L1251-32',
  leaveArticle: 'L1251-19',
};

const describeBonus = ({ contract, rate, paidCents }: ContractBonus): string =>
  keepApplicable([
    `Paie du ${formatDate(contract.lastPayDate)}`,
    `${formatPercent(rate)} de ${formatCents(contract.baseCents)} brut`,
    paidCents > 0 && `moins ${formatCents(paidCents)} déjà versés`,
  ]).join(', ');

/** An agreement below the legal rate binds the employee only after a training offer. */
const isReducedRateContested = ({ contract, rate }: ContractBonus): boolean =>
  !contract.isAgencyWork &&
  !contract.isTrainingOffered &&
  contract.agreementRate !== null &&
  contract.agreementRate < rate;

export const writeCddBonusDemand = (options: DemandOptions): ClaimDemand => {
  const { bonuses, leaveCents } = options;
  const wording = options.isAgencyWork ? AGENCY_WORDING : FIXED_TERM_WORDING;
  const isPartlyPaid = bonuses.some(bonus => bonus.paidCents > 0);
  const hasAgreementRate = bonuses.some(bonus => bonus.rate === bonus.contract.agreementRate);
  const legalBasis = `l’article ${wording.bonusArticle} du code du travail${hasAgreementRate ? ' et de la convention collective' : ''}`;

  return {
    subject: `paiement de l’${wording.indemnity}`,
    paragraphs: keepApplicable([
      `J’ai travaillé ${wording.work}. L’${wording.indemnity} ne m’a pas été versée${isPartlyPaid ? ' en totalité' : ''}.`,
      `En application de ${legalBasis}, cette indemnité se calcule sur la rémunération totale brute. Elle devait être payée avec le dernier salaire. Les montants ci-dessous sont exprimés en brut.`,
      bonuses.some(isReducedRateContested) &&
        'Faute d’offre de formation, le taux réduit de la convention collective ne m’est pas applicable (article L1243-9).',
    ]),
    items: bonuses.map(bonus => ({ label: describeBonus(bonus), cents: bonus.dueCents })),
    requests: keepApplicable([
      leaveCents > 0 &&
        `Cette indemnité entre dans le calcul de l’indemnité de congés payés (article ${wording.leaveArticle}) : merci de verser aussi le complément de ${formatCents(leaveCents)} brut.`,
      options.isReceiptContested &&
        'Par la présente, je dénonce mon reçu pour solde de tout compte (article L1234-20).',
      'Merci de me remettre un bulletin de paie rectifié.',
    ]),
    enclosures: `${bonuses.length > 1 ? 'des contrats' : 'du contrat'} de travail et des bulletins de paie`,
  };
};
