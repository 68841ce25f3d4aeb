import {
  type ClaimLetterKind,
  writeClaimLetter,
} from '../../../src/domain/claims/writeClaimLetter';
import { assessDueClaim, CONTRACT, DEPOSIT_INPUTS, TODAY } from './claimHelpers';

const writeDepositBody = (kind: ClaimLetterKind, date: string) =>
  writeClaimLetter(kind, {
    type: 'deposit',
    assessment: assessDueClaim('deposit', DEPOSIT_INPUTS, date),
    sentDate: TODAY,
    debtorName: 'Agence du Parc',
  }).body.replace(/\u00a0/g, ' ');

describe('writeClaimLetter', () => {
  it.each([
    'clés le 10 octobre 2026',
    'article 22 de la loi n° 89-462',
    'au plus tard le 10 novembre 2026',
    '(2 mois × 10 % de 600,00 €) : 120,00 €',
    'me verser 920,00 € dans les 8 jours',
  ])('states « %s » in the formal notice for a deposit', text => {
    expect(writeDepositBody('formal_notice', TODAY)).toContain(text);
  });

  it('brings the amount of a reminder up to date', () => {
    expect(writeDepositBody('reminder', '2027-01-25')).toContain('me verser 980,00 €');
  });

  it('cites the date of the first letter in a reminder', () => {
    expect(writeDepositBody('reminder', '2027-01-25')).toContain(
      'mise en demeure du 10 janvier 2027'
    );
  });

  it('names the debtor to the conciliator', () => {
    expect(writeDepositBody('mediation', '2027-02-15')).toContain('bailleur, Agence du Parc.');
  });

  it('claims a bonus as a gross amount', () => {
    const assessment = assessDueClaim('cdd_bonus', {
      employerType: 'private',
      contracts: [CONTRACT],
    });

    const { body } = writeClaimLetter('formal_notice', {
      type: 'cdd_bonus',
      assessment,
      sentDate: null,
      debtorName: '',
    });

    expect(body).toContain('me verser 900,00\u00a0€ brut');
  });

  it('gives one line to all the bank fees above the same cap', () => {
    const fees = ['09', '10', '11'].map(month => ({
      feeType: 'intervention',
      date: `2026-${month}-05`,
      amount: 8,
      count: 12,
    }));

    const { demand } = assessDueClaim('bank_fees', { customerType: 'standard', fees });

    expect(demand.items).toEqual([
      { label: expect.stringContaining('septembre 2026 – novembre 2026'), cents: 4_800 },
    ]);
  });
});
