import { parseDate } from '../../../src/domain/text/parseDate';

it.each([
  '01/02/2027',
  '1/2/2027',
  '1-2-2027',
  '01.02.2027',
  '01022027',
  '2027-02-01',
  '1er février 2027',
  '1 FEVR. 2027',
  'le lundi 1er février 2027',
])('reads %j as 1 February 2027', text => {
  expect(parseDate(text)).toEqual({ isValid: true, value: '2027-02-01' });
});

it.each([
  ['', 'date_empty'],
  ['demain', 'date_invalid'],
  ['3 jui 2027', 'date_invalid'],
  ['01/02/27', 'date_short_year'],
  ['31/06/2026', 'date_impossible'],
  ['29/02/2027', 'date_impossible'],
  ['01/13/2027', 'date_impossible'],
  ['01/02/0202', 'date_impossible'],
])('refuses %j with %s', (text, error) => {
  expect(parseDate(text)).toEqual({ isValid: false, error });
});
