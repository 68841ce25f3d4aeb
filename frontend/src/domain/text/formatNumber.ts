const NO_BREAK_SPACE = '\u00a0';

const integerFormat = new Intl.NumberFormat('fr-FR', { maximumFractionDigits: 0 });
const centFormat = new Intl.NumberFormat('fr-FR', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});
const decimalFormat = new Intl.NumberFormat('fr-FR', { maximumFractionDigits: 4 });

export const formatNumber = (value: number): string => decimalFormat.format(value);

/** « 1 251 € »: an estimate. */
export const formatWholeEuros = (euros: number): string =>
  `${integerFormat.format(euros)}${NO_BREAK_SPACE}€`;

/** « 920,00 € »: a debt, always with its cents. */
export const formatExactEuros = (euros: number): string =>
  `${centFormat.format(euros)}${NO_BREAK_SPACE}€`;

/** « 550 € » or « 651,69 € »: cents only when there are any. */
export const formatEuros = (euros: number): string =>
  Math.round(euros * 100) % 100 === 0 ? formatWholeEuros(euros) : formatExactEuros(euros);

/** `0.1` gives « 10 % ». */
export const formatPercent = (ratio: number): string =>
  `${formatNumber(ratio * 100)}${NO_BREAK_SPACE}%`;
