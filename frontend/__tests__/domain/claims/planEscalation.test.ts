import { type EscalationOptions, planEscalation } from '../../../src/domain/claims/planEscalation';
import { parameters, TODAY } from './claimHelpers';

const planDates = (options: Partial<EscalationOptions>) => {
  const { deadlines } = planEscalation({
    type: 'deposit',
    timeLimits: [{ key: 'limitation', date: '2029-11-10' }],
    startDate: TODAY,
    sentDate: null,
    context: { parameters, evaluationDate: TODAY },
    translate: message => message.code,
    ...options,
  });
  return Object.fromEntries(deadlines.map(deadline => [deadline.sourceKey, deadline.dueDate]));
};

describe('planEscalation', () => {
  it('dates each step of a deposit claim from the day the letter was sent', () => {
    expect(planDates({ sentDate: '2027-01-12' })).toEqual({
      formal_notice: '2027-01-17',
      reminder: '2027-01-27',
      mediation: '2027-02-11',
      court: '2027-05-12',
      limitation: '2029-11-10',
    });
  });

  it('suggests no date after the limitation', () => {
    const dates = planDates({ timeLimits: [{ key: 'limitation', date: '2027-01-20' }] });

    expect(dates).toMatchObject({ reminder: '2027-01-20', court: '2027-01-20' });
  });

  it('suggests no letter after the date advised for the labour court', () => {
    const dates = planDates({
      type: 'cdd_bonus',
      timeLimits: [{ key: 'termination_dispute', date: '2027-01-13' }],
    });

    expect(dates).toMatchObject({ formal_notice: '2027-01-13', reminder: '2027-01-13' });
  });

  it('refers to the bank mediator between two months and a year after the complaint', () => {
    expect(planDates({ type: 'bank_fees', sentDate: '2027-01-12' })).toMatchObject({
      mediation: '2027-03-27',
      mediation_referral: '2028-01-12',
    });
  });

  it('has no mediation before the labour court', () => {
    expect(planDates({ type: 'cdd_bonus' })).not.toHaveProperty('mediation');
  });

  it('sends the letter before a receipt becomes final', () => {
    const dates = planDates({
      type: 'cdd_bonus',
      timeLimits: [{ key: 'receipt_contest', date: '2027-01-13' }],
    });

    expect(dates.formal_notice).toBe('2027-01-13');
  });
});
