export const MONTH_NAMES = [
  'janvier',
  'février',
  'mars',
  'avril',
  'mai',
  'juin',
  'juillet',
  'août',
  'septembre',
  'octobre',
  'novembre',
  'décembre',
];

/** `2027-02` or `2027-02-05` gives « février 2027 ». */
export const formatMonth = (isoDate: string): string =>
  `${MONTH_NAMES[Number(isoDate.slice(5, 7)) - 1]} ${isoDate.slice(0, 4)}`;

/** `2027-02-01` gives « 1er février 2027 », an ordinal that Intl does not write. */
export const formatDate = (isoDate: string): string => {
  const day = Number(isoDate.slice(8, 10));
  return `${day === 1 ? '1er' : day} ${formatMonth(isoDate)}`;
};

/** `2027-02-05` gives « 05/02/2027 ». */
export const formatNumericDate = (isoDate: string): string =>
  isoDate.split('-').reverse().join('/');
