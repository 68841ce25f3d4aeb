import { evaluateClaimLine } from '../../scripts/claims/evaluateClaimLine';
import { DEPOSIT_INPUTS, parameters, TODAY } from '../domain/claims/claimHelpers';

const evaluateCase = (values: object) =>
  evaluateClaimLine(
    JSON.stringify({
      id: 7,
      type: 'deposit',
      evaluationDate: TODAY,
      inputs: DEPOSIT_INPUTS,
      ...values,
    }),
    parameters
  );

describe('evaluateClaimLine', () => {
  it('gives the amount in euros', () => {
    expect(evaluateCase({})).toEqual({ id: 7, amountClaimed: 920 });
  });

  it('names the field that the form would refuse', () => {
    expect(evaluateCase({ inputs: { ...DEPOSIT_INPUTS, monthlyRent: 0 } })).toEqual({
      id: 7,
      error: 'monthlyRent: amount_zero',
    });
  });

  it('refuses an impossible evaluation date', () => {
    expect(evaluateCase({ evaluationDate: '2027-02-29' })).toEqual({
      id: 7,
      error: expect.stringContaining('evaluationDate'),
    });
  });

  it('reports a line that is not JSON', () => {
    expect(evaluateClaimLine('{', parameters)).toEqual({
      id: null,
      error: expect.stringContaining('SyntaxError'),
    });
  });
});
