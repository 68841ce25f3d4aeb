import { formatExactEuros } from '../text/formatNumber';

const BASIS_POINTS_PER_UNIT = 10_000;

export const convertToCents = (euros: number): number => Math.round(euros * 100);

export const convertToEuros = (cents: number): number => cents / 100;

/** Multiplies integers before dividing, so that an exact half cent stays exact. */
const multiplyByRate = (cents: number, rate: number): number =>
  (cents * Math.round(rate * BASIS_POINTS_PER_UNIT)) / BASIS_POINTS_PER_UNIT;

/** Returns `rate` of `cents`, rounded half up. */
export const applyRate = (cents: number, rate: number): number =>
  Math.round(multiplyByRate(cents, rate));

/** Returns `rate` of `cents` rounded half down, so that the excess over this cap rounds half up. */
export const computeProportionalCap = (cents: number, rate: number): number =>
  Math.max(0, Math.ceil(multiplyByRate(cents, rate) - 0.5));

/** « 920,00 € »: a debt. */
export const formatCents = (cents: number): string => formatExactEuros(convertToEuros(cents));
