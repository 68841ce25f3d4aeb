import type { Unit } from '../content/commonSchema';
import { formatEuros, formatNumber, formatPercent } from '../text/formatNumber';

/** Singular and plural suffixes. */
const UNIT_SUFFIXES: Partial<Record<Unit, [string, string]>> = {
  eur_hour: [' de l’heure', ' de l’heure'],
  eur_day: [' par jour', ' par jour'],
  eur_month: [' par mois', ' par mois'],
  eur_quarter: [' par trimestre', ' par trimestre'],
  eur_year: [' par an', ' par an'],
  year: ['\u00a0an', '\u00a0ans'],
  month: ['\u00a0mois', '\u00a0mois'],
  week: ['\u00a0semaine', '\u00a0semaines'],
  day: ['\u00a0jour', '\u00a0jours'],
  hour: ['\u00a0heure', '\u00a0heures'],
  km: ['\u00a0km', '\u00a0km'],
};

/** « 651,69 € », « 10 % » or a bare number: the surrounding sentence gives the period. */
export const formatValue = (value: number, unit: Unit | undefined): string => {
  if (unit?.startsWith('eur')) return formatEuros(value);
  return unit === 'ratio' ? formatPercent(value) : formatNumber(value);
};

/** « 651,69 € par mois » or « 3 ans »: a value that stands alone. */
export const formatQuantity = (value: number, unit: Unit | undefined): string =>
  formatValue(value, unit) + ((unit && UNIT_SUFFIXES[unit]?.[value < 2 ? 0 : 1]) ?? '');
