const NO_BREAK_SPACE = '\u00a0';

/** The first `Intl.NumberFormat` loads the locale data, so it waits until a number is shown. */
const createFormatter = (options: Intl.NumberFormatOptions): ((value: number) => string) => {
  let numberFormat: Intl.NumberFormat | undefined;
  return value => (numberFormat ??= new Intl.NumberFormat('fr-FR', options)).format(value);
};

const formatInteger = createFormatter({ maximumFractionDigits: 0 });
const formatWithCents = createFormatter({ minimumFractionDigits: 2, maximumFractionDigits: 2 });

export const formatNumber = createFormatter({ maximumFractionDigits: 4 });

/** « 1 251 € »: an estimate. */
export const formatWholeEuros = (euros: number): string =>
  `${formatInteger(euros)}${NO_BREAK_SPACE}€`;

/** « 920,00 € »: a debt, always with its cents. */
export const formatExactEuros = (euros: number): string =>
  `${formatWithCents(euros)}${NO_BREAK_SPACE}€`;

/** « 550 € » or « 651,69 € »: cents only when there are any. */
export const formatEuros = (euros: number): string =>
  Math.round(euros * 100) % 100 === 0 ? formatWholeEuros(euros) : formatExactEuros(euros);

/** `0.1` gives « 10 % ». */
export const formatPercent = (ratio: number): string =>
  `${formatNumber(ratio * 100)}${NO_BREAK_SPACE}%`;
