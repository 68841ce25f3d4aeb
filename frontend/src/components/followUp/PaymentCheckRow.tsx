import type { ResultRow } from '../../domain/results/resultRow';

const PaymentCheckRow = (_props: { row: ResultRow }) => null;

export default PaymentCheckRow;
