import {
  checkPayment,
  estimateCurrentPayment,
  isPaymentCheckable,
} from '../../../src/domain/followUp/checkPayment';
import { summarizeResults } from '../../../src/domain/results/summarizeResults';
import { buildTenant } from '../../support/followUp';
import { loadRelease, TODAY } from '../../support/rulesets';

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

it('does not lower the RSA for a housing aid that is not claimed', () => {
  const profile = buildTenant({
    employment: 'inactive',
    monthlyNetIncome: 0,
    receivedBenefits: ['rsa'],
  });

  expect(estimateCurrentPayment(profile, loadRelease(), TODAY, 'rsa')?.amount).toBe(651.69);
});

it('gives no verdict on an undecided benefit', () => {
  expect(checkPayment({ status: 'maybe', amount: null }, 90)).toBeNull();
});

describe('isPaymentCheckable', () => {
  const getReceivedRow = (code, answers) => {
    const profile = buildTenant({ situations: [], ...answers, receivedBenefits: [code] });
    return summarizeResults(profile, loadRelease(), TODAY).groups.received[0]!;
  };

  it.each([[[]], [['job_loss']]])(
    'is false for an allowance declared as income, with situations %j',
    situations => {
      const row = getReceivedRow('unemployment_benefit', { employment: 'jobseeker', situations });

      expect(isPaymentCheckable(row)).toBe(false);
    }
  );

  it('is true for a benefit that the income rules out', () => {
    expect(isPaymentCheckable(getReceivedRow('rsa', { monthlyNetIncome: 2500 }))).toBe(true);
  });
});
