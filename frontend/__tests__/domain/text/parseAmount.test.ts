import { parseAmount } from '../../../src/domain/text/parseAmount';

it.each([
  ['1 250,50', 1250.5],
  ['1\u00a0250,50', 1250.5],
  ['1\u202f250,50 €', 1250.5],
  ['1250.50', 1250.5],
  ['1250,5 €', 1250.5],
  ['1.250,50', 1250.5],
  ['1,250.50', 1250.5],
  ['€ 550', 550],
  [' 550 EUROS ', 550],
  ['550e', 550],
  ['670€06', 670.06],
  ['670,', 670],
  [',5', 0.5],
  ['0', 0],
  ['10 000 000', 10_000_000],
])('pitfall 11: reads %j as %d', (text, value) => {
  expect(parseAmount(text)).toEqual({ isValid: true, value });
});

it.each([
  ['  ', 'amount_empty'],
  ['€', 'amount_invalid'],
  ['environ 500', 'amount_invalid'],
  ['12 50', 'amount_invalid'],
  ['1e3', 'amount_invalid'],
  ['12,3456', 'amount_invalid'],
  ['-20', 'amount_negative'],
  ['1.250', 'amount_ambiguous'],
  ['10000000,01', 'amount_too_large'],
])('refuses %j with %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ isValid: false, error });
});
