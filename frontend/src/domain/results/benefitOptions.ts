import type { Option } from '../profile/questions';
import type { ResultRow } from './resultRow';
import type { ResultSummary } from './summarizeResults';

export interface BenefitOptions {
  /** Benefits that the answers do not rule out. */
  likely: Option[];
  /** The rest, to show on request. */
  others: Option[];
}

const toOption = ({ code, benefit }: ResultRow): Option => ({ value: code, label: benefit.title });

/** Lists the choices of `receivedBenefits`. Ticking one does not move it between the lists. */
export const listBenefitOptions = ({ rows }: ResultSummary): BenefitOptions => ({
  likely: rows.filter(row => row.status !== 'not_eligible').map(toOption),
  others: rows.filter(row => row.status === 'not_eligible').map(toOption),
});
