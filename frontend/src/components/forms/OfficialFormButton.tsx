import type { ResultRow } from '../../domain/results/resultRow';

const OfficialFormButton = (_props: { row: ResultRow }) => null;

export default OfficialFormButton;
