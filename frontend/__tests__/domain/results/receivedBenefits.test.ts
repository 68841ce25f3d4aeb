import { summarizeResults } from '../../../src/domain/results/summarizeResults';
import { buildProfile, loadRelease, TODAY } from '../../support/rulesets';

const release = loadRelease();

const summarize = answers =>
  summarizeResults(
    buildProfile({ employment: 'inactive', monthlyNetIncome: 0, ...answers }),
    release,
    TODAY
  );

describe('the monthly total of a household that receives the RSA', () => {
  it('counts only the gain of the AAH over the RSA that it replaces', () => {
    const summary = summarize({
      housingStatus: 'hosted',
      situations: ['disability'],
      disabilityLevel: 'from_50_to_79',
      receivedBenefits: ['rsa'],
    });

    expect(summary).toMatchObject({
      monthlyTotal: 1042 - 573,
      totalAdjustments: [
        { benefitCode: 'rsa', message: expect.stringContaining('remplaceraient') },
      ],
    });
  });

  it('deducts the part of the ASF that lowers the RSA', () => {
    const summary = summarize({
      childrenAges: [4, 9],
      receivedBenefits: ['rsa', 'housing_aid', 'family_allowance'],
    });

    expect(summary.monthlyTotal).toBe(402 - 215);
  });

  it('deducts the housing flat rate that a first housing aid triggers', () => {
    expect(summarize({ receivedBenefits: ['rsa'] }).monthlyTotal).toBe(308 - (652 - 573));
  });

  it('keeps the current RSA in the received total', () => {
    expect(summarize({ receivedBenefits: ['rsa'] }).receivedMonthlyTotal).toBe(652);
  });

  it('has no adjustment when nothing is left to claim', () => {
    expect(summarize({ receivedBenefits: ['rsa', 'housing_aid'] }).totalAdjustments).toEqual([]);
  });
});
