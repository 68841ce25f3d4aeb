import { checkPayment } from '../../../src/domain/followUp/checkPayment';

it.each([
  [212.4, 'consistent', 0],
  [208, 'consistent', 4],
  [207, 'underpaid', 5],
  [217, 'overpaid', 5],
  [0, 'underpaid', 212],
])('finds %d paid for 212.40 estimated %s', (paidAmount, verdict, difference) => {
  const check = checkPayment({ status: 'eligible', amount: 212.4 }, paidAmount);

  expect(check).toEqual({ verdict, difference, estimate: 212 });
});

it('warns of an overpayment when the benefit is refused', () => {
  expect(checkPayment({ status: 'not_eligible', amount: null }, 90)?.verdict).toBe('overpaid');
});

it('gives no verdict on an undecided benefit', () => {
  expect(checkPayment({ status: 'maybe', amount: null }, 90)).toBeNull();
});
