import { listBenefitOptions } from '../../../src/domain/results/benefitOptions';
import { rankRemainingQuestions } from '../../../src/domain/results/rankQuestions';
import { getResultGroup, summarizeResults } from '../../../src/domain/results/summarizeResults';
import { buildProfile, buildRelease, TODAY } from '../../support/rulesets';

const summarize = (benefits, answers = {}) =>
  summarizeResults(buildProfile(answers), buildRelease(benefits), TODAY);

describe('groups', () => {
  it.each([
    ['monthly', 100, {}],
    ['monthly', 100, { replacesPay: { lostWhen: 'aid_condition' } }],
    ['monthlyUncounted', 0, { replacesPay: {} }],
    ['monthlyUncounted', 0, { estimate: 'maximum' }],
    ['yearly', 0, { period: 'yearly' }],
    ['oneOff', 0, { period: 'one_off' }],
    ['inKind', 0, { period: 'loan_or_guarantee' }],
    ['maybe', 0, { condition: { undecided: 'Au cas par cas.' } }],
    ['notEligible', 0, { condition: 'false' }],
    ['unavailable', 0, { payable: { unavailable: 'Hors barème.' } }],
  ])('puts a benefit in %s and totals %i for %j', (group, total, aid) => {
    const { rows, monthlyTotal } = summarize({ aid });

    expect([getResultGroup(rows[0]), monthlyTotal]).toEqual([group, total]);
  });

  it('sorts by descending amount', () => {
    const { groups } = summarize({ small: { payable: '10.0' }, large: { payable: '20.0' } });

    expect(groups.monthly.map(row => row.code)).toEqual(['large', 'small']);
  });

  it('sets a received benefit apart even when the rules refuse it', () => {
    const { groups } = summarize({ aid: { condition: 'false' } }, { receivedBenefits: ['aid'] });

    expect([groups.received.length, groups.notEligible.length]).toEqual([1, 0]);
  });

  it.each([
    ['student', 1],
    ['employed', 0],
  ])(
    'counts a declared student grant as received only while studying (%s)',
    (employment, expected) => {
      const { groups } = summarize(
        { student_grant: {} },
        { employment, isScholarshipStudent: true }
      );

      expect(groups.received).toHaveLength(expected);
    }
  );
});

describe('monthly total', () => {
  it('adds the rounded amounts that the rows show', () => {
    expect(
      summarize({ first: { payable: '10.5' }, second: { payable: '20.5' } }).monthlyTotal
    ).toBe(32);
  });

  it('counts the highest of three exclusive benefits', () => {
    const summary = summarize({
      first: { payable: '400.0', excludes: ['second', 'third'] },
      second: { payable: '500.0', excludes: ['third'] },
      third: { payable: '300.0' },
    });

    expect(summary.monthlyTotal).toBe(500);
  });

  it('counts only the gain over an exclusive benefit already received', () => {
    const benefits = {
      first: { payable: '500.0', excludes: ['second'] },
      second: { payable: '300.0' },
    };

    expect(summarize(benefits, { receivedBenefits: ['second'] }).monthlyTotal).toBe(200);
  });

  const reducingBenefits = {
    first: { payable: '400.0', reduces: ['second'] },
    second: { payable: '570.0' },
  };

  it('deducts a benefit from the one that it lowers, and says so', () => {
    expect(summarize(reducingBenefits)).toMatchObject({
      monthlyTotal: 570,
      totalAdjustments: [
        {
          benefitCode: 'second',
          causeCode: 'first',
          amount: 400,
          message: expect.stringContaining('fait baisser'),
        },
      ],
    });
  });

  it('does not deduct a received benefit a second time', () => {
    expect(summarize(reducingBenefits, { receivedBenefits: ['first'] }).monthlyTotal).toBe(570);
  });
});

it('ranks first the question that can unlock most money in a year', () => {
  const summary = summarize(
    {
      once: { period: 'one_off', condition: 'age > 18', payable: '1000.0' },
      monthly: { condition: 'monthly_rent > 0', payable: '100.0' },
    },
    { birthDate: null, monthlyRent: null }
  );

  expect(rankRemainingQuestions(summary)).toEqual([
    { field: 'monthlyRent', benefitCodes: ['monthly'] },
    { field: 'birthDate', benefitCodes: ['once'] },
  ]);
});

it('offers the benefits that the answers rule out in a second list', () => {
  expect(listBenefitOptions(summarize({ open: {}, refused: { condition: 'false' } }))).toEqual({
    likely: [{ value: 'open', label: 'open' }],
    others: [{ value: 'refused', label: 'refused' }],
  });
});
