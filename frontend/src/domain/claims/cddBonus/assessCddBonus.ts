import { addToDate } from '../../calendar';
import { sumNumbers } from '../../collections';
import { formatDate } from '../../text/formatDate';
import { formatEuros, formatPercent } from '../../text/formatNumber';
import {
  buildUnclaimable,
  type ClaimAssessment,
  type ClaimContext,
  type ClaimLine,
  type ClaimMessage,
  keepApplicable,
  type TimeLimit,
} from '../assessment';
import { applyRate, formatCents } from '../cents';
import { getCurrentValue } from '../claimParameters';
import { calculateContractBonus, type ContractBonus } from './calculateContractBonus';
import type { CddBonusInputs } from './readCddBonusInputs';
import { writeCddBonusDemand } from './writeCddBonusDemand';

const explainBonus = (bonus: ContractBonus): ClaimMessage => {
  if (bonus.exclusion !== null) return { code: `excluded_${bonus.exclusion}` };
  if (bonus.isTimeBarred) {
    return { code: 'time_barred', values: { date: formatDate(bonus.limitationDate) } };
  }
  const values = { rate: formatPercent(bonus.rate), base: formatCents(bonus.contract.baseCents) };
  return { code: 'bonus_detail', values };
};

const listLines = (bonus: ContractBonus): ClaimLine[] =>
  keepApplicable<ClaimLine>([
    {
      label: { code: 'bonus', values: { date: formatDate(bonus.contract.lastPayDate) } },
      detail: explainBonus(bonus),
      cents: bonus.bonusCents,
    },
    bonus.paidCents > 0 && { label: { code: 'already_paid' }, cents: -bonus.paidCents },
  ]);

/** The leave indemnity is computed on pay plus bonus, so an unpaid bonus left it short. */
const calculateRelatedLeaveCents = (bonuses: ContractBonus[], context: ClaimContext): number =>
  applyRate(
    sumNumbers(bonuses.filter(bonus => !bonus.contract.isLeaveTaken).map(bonus => bonus.dueCents)),
    getCurrentValue(context, 'cdd_leave_indemnity_rate')
  );

/** Returns, for each kind of limit, the earliest date among `bonuses` that has not passed. */
const listTimeLimits = (bonuses: ContractBonus[], context: ClaimContext): TimeLimit[] => {
  const months = getCurrentValue(context, 'cdd_termination_dispute_months');
  const findEarliest = (key: TimeLimit['key'], dates: (string | null)[]): TimeLimit[] => {
    const [date] = dates.filter(value => value !== null && value >= context.evaluationDate).sort();
    return date ? [{ key, date }] : [];
  };
  const receiptDates = bonuses.map(bonus => bonus.receiptContestDate);
  const disputeDates = bonuses.map(bonus => addToDate(bonus.contract.lastPayDate, { months }));
  const limitationDates = bonuses.map(bonus => bonus.limitationDate);

  return [
    ...findEarliest('receipt_contest', receiptDates),
    ...findEarliest('termination_dispute', disputeDates),
    ...findEarliest('limitation', limitationDates),
  ];
};

const listNotices = (
  bonuses: ContractBonus[],
  leaveCents: number,
  context: ClaimContext
): ClaimMessage[] =>
  keepApplicable<ClaimMessage>([
    leaveCents > 0 && { code: 'related_leave', values: { amount: formatCents(leaveCents) } },
    bonuses.some(({ receiptContestDate: date }) => date && date < context.evaluationDate) && {
      code: 'receipt_final',
      values: { monthCount: getCurrentValue(context, 'cdd_receipt_contest_months') },
    },
    bonuses.some(bonus => bonus.contract.endReason === 'ended_by_employer') && {
      code: 'early_end_damages',
    },
  ]);

const assessPublicSector = (context: ClaimContext): ClaimAssessment =>
  buildUnclaimable(
    'out_of_scope',
    {
      code: 'public_sector',
      values: {
        yearCount: getCurrentValue(context, 'cdd_public_max_contract_years'),
        maxPay: formatEuros(getCurrentValue(context, 'cdd_public_max_monthly_pay')),
      },
    },
    { sourceUrl: context.parameters.cdd_public_max_monthly_pay?.source.url }
  );

const assessUnclaimable = (bonuses: ContractBonus[]): ClaimAssessment => {
  const lastBonus = bonuses.at(-1);
  const details = bonuses.length > 1 ? { lines: bonuses.flatMap(listLines) } : {};
  if (lastBonus?.exclusion === null && lastBonus.isTimeBarred) {
    return buildUnclaimable('time_barred', explainBonus(lastBonus), details);
  }
  if (lastBonus?.exclusion) {
    return buildUnclaimable('nothing_owed', explainBonus(lastBonus), details);
  }
  const lines = bonuses.flatMap(listLines);
  return buildUnclaimable('nothing_owed', { code: 'bonus_paid' }, { lines });
};

export const assessCddBonus = (inputs: CddBonusInputs, context: ClaimContext): ClaimAssessment => {
  if (inputs.employerType === 'public') return assessPublicSector(context);

  const bonuses = [...inputs.contracts]
    .sort((first, second) => first.lastPayDate.localeCompare(second.lastPayDate))
    .map((contract, index, contracts) =>
      calculateContractBonus(contract, index === contracts.length - 1, context)
    );
  const dueBonuses = bonuses.filter(bonus => bonus.dueCents > 0);
  if (dueBonuses.length === 0) return assessUnclaimable(bonuses);

  const leaveCents = calculateRelatedLeaveCents(dueBonuses, context);
  const timeLimits = listTimeLimits(dueBonuses, context);
  return {
    status: 'due',
    amountCents: sumNumbers(dueBonuses.map(bonus => bonus.dueCents)),
    lines: bonuses.flatMap(listLines),
    notices: listNotices(dueBonuses, leaveCents, context),
    timeLimits,
    demand: writeCddBonusDemand({
      bonuses: dueBonuses,
      isAgencyWork: inputs.employerType === 'agency',
      leaveCents,
      isReceiptContested: timeLimits.some(limit => limit.key === 'receipt_contest'),
    }),
  };
};
