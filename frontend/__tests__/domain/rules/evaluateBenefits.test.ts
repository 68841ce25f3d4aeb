import { evaluateBenefits } from '../../../src/domain/rules/evaluateBenefits';
import {
  buildParameter,
  buildProfile,
  buildRelease,
  buildRule,
  TODAY,
} from '../../support/rulesets';

const evaluateOne = (options, answers = {}, releaseOverrides = {}, date = TODAY) =>
  evaluateBenefits(
    buildProfile(answers),
    buildRelease({ aid: options }, releaseOverrides),
    date
  )[0];

const NO_INCOME_ANSWER = { monthlyNetIncome: null };

describe('unknown values', () => {
  it('gives maybe and names the unanswered field', () => {
    const result = evaluateOne({ condition: 'monthly_net_income < 100' }, NO_INCOME_ANSWER);

    expect(result).toMatchObject({
      status: 'maybe',
      amount: null,
      potentialAmount: 100,
      missingFields: ['monthlyNetIncome'],
    });
  });

  it('refuses on a false condition that follows an unknown one', () => {
    const condition = { all: ['monthly_net_income < 100', 'age > 90'] };

    expect(evaluateOne({ condition }, NO_INCOME_ANSWER).status).toBe('not_eligible');
  });

  it('accepts on a true alternative that follows an unknown one', () => {
    const condition = { any: ['monthly_net_income < 100', 'age > 18'] };

    expect(evaluateOne({ condition }, NO_INCOME_ANSWER).status).toBe('eligible');
  });

  it('lists the missing fields of every branch still reachable', () => {
    const payable = {
      cases: [{ when: 'age > 30', then: 'monthly_net_income' }],
      otherwise: 'monthly_rent',
    };

    const result = evaluateOne(
      { payable },
      { ...NO_INCOME_ANSWER, birthDate: null, monthlyRent: null }
    );

    expect(result.missingFields).toEqual(['birthDate', 'monthlyNetIncome', 'monthlyRent']);
  });

  it('decides when every reachable branch has the same value', () => {
    const payable = { cases: [{ when: 'age > 30', then: '5.0' }], otherwise: '5.0' };

    expect(evaluateOne({ payable }, { birthDate: null }).amount).toBe(5);
  });

  it('uses the fallback of an unknown value', () => {
    const payable = { value: 'monthly_net_income', ifUnknown: '7.0' };

    expect(evaluateOne({ payable }, NO_INCOME_ANSWER).amount).toBe(7);
  });

  it('asks for the answer that decides whether a field applies', () => {
    const result = evaluateOne({ payable: 'monthly_rent' }, { housingStatus: null });

    expect(result.missingFields).toEqual(['housingStatus']);
  });
});

describe('cases that the rules cannot settle', () => {
  it('is unavailable before a later condition can refuse', () => {
    const result = evaluateOne({ condition: { all: [{ unavailable: 'Hors barème.' }, 'false'] } });

    expect(result).toMatchObject({ status: 'unavailable', reason: 'Hors barème.', amount: null });
  });

  it('stays maybe, with no missing field, when the agency decides', () => {
    const result = evaluateOne({ condition: { undecided: 'Le département décide.' } });

    expect(result).toMatchObject({
      status: 'maybe',
      missingFields: [],
      reason: 'Le département décide.',
    });
  });

  it('is unavailable when it needs a later engine', () => {
    const result = evaluateOne({ minEngineVersion: 999, condition: 'future_field' });

    expect(result).toMatchObject({ status: 'unavailable', error: null });
  });
});

describe('faulty rules', () => {
  it.each([
    ['a division by zero', { payable: '1.0 / 0.0' }],
    ['a negative amount', { payable: '-1.0' }],
    ['an undefined name', { payable: 'misspelled_name' }],
    ['a syntax error', { condition: 'age >' }],
    ['a cycle', { payable: 'faulty_amount' }],
    ['a condition that is a number', { condition: '1.0' }],
  ])('confines %s to its own benefit', (_name, faulty) => {
    const results = evaluateBenefits(buildProfile(), buildRelease({ faulty, sound: {} }), TODAY);

    expect(results.map(result => result.status)).toEqual(['unavailable', 'eligible']);
  });
});

describe('values', () => {
  const parameters = {
    base: buildParameter(0, {
      values: [
        { from: '2027-04-01', value: 20 },
        { from: '2026-04-01', value: 10 },
      ],
    }),
  };

  it.each([
    ['2027-03-31', 10],
    ['2027-04-01', 20],
  ])('reads the parameter in force on %s', (date, expected) => {
    expect(evaluateOne({ payable: 'base' }, {}, { parameters }, date).amount).toBe(expected);
  });

  it.each([
    ['floor(1.15 * 100.0)', 115],
    ['ceil_to_multiple(1.1 * 3000.0, 100.0)', 3300],
    ['round(1.005, 2.0)', 1.01],
  ])('ignores binary noise in %s', (payable, expected) => {
    expect(evaluateOne({ payable }).amount).toBe(expected);
  });

  it.each([
    ['2002-01-10', 25],
    ['2002-01-11', 24],
  ])('counts the whole years since %s', (birthDate, expected) => {
    expect(evaluateOne({ payable: 'age' }, { birthDate }).amount).toBe(expected);
  });

  it('gives other benefits a zero amount when not eligible', () => {
    const release = buildRelease({
      first: { condition: 'false' },
      second: { payable: 'first_amount + 1.0' },
    });

    expect(evaluateBenefits(buildProfile(), release, TODAY)[1].amount).toBe(1);
  });

  it('does not evaluate the conditions after a false one', () => {
    const rules = { faulty: buildRule('bool', 'misspelled_name') };

    const result = evaluateOne({
      condition: 'false',
      rules,
      conditions: ['aid_condition', 'faulty'],
    });

    expect(result).toMatchObject({ status: 'not_eligible', failedCondition: 'aid_condition' });
  });
});
