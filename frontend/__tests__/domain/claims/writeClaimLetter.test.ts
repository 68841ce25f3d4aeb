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

const writeNoticeBody = (type, inputs) =>
  writeClaimLetter('formal_notice', {
    type,
    assessment: assessDueClaim(type, inputs),
    sentDate: null,
    debtorName: '',
  }).body.replace(/\u00a0/g, ' ');

const OVERDUE_PROVISION = {
  provisionAmount: 160,
  isSettlementOverdue: true,
  finalCharges: 100,
  provisionRefunded: 20,
};
const INTERVENTIONS = { feeType: 'intervention', date: '2026-12-05', amount: 10, count: 12 };
const ESTATE_FEE = { feeType: 'estate', date: '2026-12-05', amount: 300, estateBalance: 20_000 };
const INACTIVE_FEE = { feeType: 'inactive_account', date: '2026-12-05', amount: 45 };

describe('wording of a formal notice', () => {
  it.each([
    [{}, 'un délai d’un mois à compter de la remise des clés'],
    [{}, 'La majoration court jusqu’à la restitution complète'],
    [{ isAddressGiven: false }, 'je me réserve le droit de demander la majoration'],
    [{ leaseType: 'mobility' }, 'bail mobilité (article 25-17)'],
    [{ provisionAmount: 160 }, '160,00 €, sous réserve de justificatifs'],
    [OVERDUE_PROVISION, 'Hors provision pour charges, rien ne m’a été restitué'],
    [OVERDUE_PROVISION, '(160,00 €, moins 100,00 € de charges, moins 20,00 € déjà rendus) : 40,00'],
  ])('a deposit with %j states « %s »', (inputs, text) => {
    expect(writeNoticeBody('deposit', { ...DEPOSIT_INPUTS, ...inputs })).toContain(text);
  });

  it.each([
    ['standard', 'sans réponse dans le délai de traitement des réclamations', INTERVENTIONS],
    ['standard', 'déjà ramenés aux plafonds précédents', INTERVENTIONS],
    ['fragile', 'ma situation de fragilité financière était reconnue', INTERVENTIONS],
    ['specific_offer', 'j’étais titulaire de l’offre spécifique', INTERVENTIONS],
    ['basic_account', 'au titre du droit au compte', INTERVENTIONS],
    ['standard', 'Des frais prélevés sur une succession', ESTATE_FEE],
    ['standard', 'D312-1-3', ESTATE_FEE],
    ['standard', 'arrêté du 21 septembre 2015', INACTIVE_FEE],
  ])('a %s bank customer states « %s »', (customerType, text, fee) => {
    expect(writeNoticeBody('bank_fees', { customerType, fees: [fee] })).toContain(text);
  });

  it.each([
    ['J’ai travaillé pour vous', [CONTRACT]],
    ['Faute d’offre de formation', [{ ...CONTRACT, agreementRatePercent: 6, paidAmount: 540 }]],
    ['une copie des contrats de travail', [CONTRACT, CONTRACT]],
  ])('an employee states « %s »', (text, contracts) => {
    expect(writeNoticeBody('cdd_bonus', { employerType: 'private', contracts })).toContain(text);
  });
});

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
