import { formatAnswer, formatInputText } from '../../../src/domain/profile/formatAnswer';
import { parseAnswer, parseBirthMonth } from '../../../src/domain/profile/parseAnswer';
import { findHousingZone } from '../../../src/domain/profile/postcodes';
import { profileSchema } from '../../../src/domain/profile/profileSchema';
import { EMPTY_PROFILE } from '../../../src/domain/profile/registry';
import { buildProfile, TODAY } from '../../support/rulesets';

describe('parseAnswer', () => {
  it.each([
    ['monthlyNetIncome', '1 250,50 €', 1250.5],
    ['monthlyNetIncome', '0', 0],
    ['birthDate', '14 mai 1996', '1996-05-14'],
    ['postcode', ' 69 007 ', '69007'],
    ['studyDistanceKm', '1\u00a0200 km', 1200],
    ['birthName', '  Nguyễn-Łukasz   d’Œuf ', 'Nguyễn-Łukasz d’Œuf'],
  ])('reads %s from %j', (name: any, text, value) => {
    expect(parseAnswer(name, text, TODAY)).toEqual({ isValid: true, value });
  });

  it.each([
    ['monthlyRent', 'beaucoup', 'amount_invalid'],
    ['monthlyRent', '-500', 'amount_negative'],
    ['monthlyRent', '55000', 'amount_too_large'],
    ['birthDate', '31/02/1990', 'date_impossible'],
    ['birthDate', '11/01/2027', 'date_future'],
    ['birthDate', '14/05/2026', 'birth_date_implausible'],
    ['postcode', '6900', 'postcode_invalid'],
    ['postcode', '69999', 'postcode_unknown'],
    ['dependentSiblingCount', '1,5', 'integer_invalid'],
    ['dependentSiblingCount', '21', 'integer_out_of_range'],
    ['city', '   ', 'text_empty'],
    ['city', 'x'.repeat(101), 'text_too_long'],
  ])('rejects %s %j with a message', (name: any, text, error) => {
    expect(parseAnswer(name, text, TODAY)).toEqual({
      isValid: false,
      error,
      message: expect.stringMatching(/\w.*\.$/),
    });
  });
});

describe('parseBirthMonth', () => {
  it.each(['07/2019', '7-2019', '072019', 'Juillet 2019', '2019-07', '15/07/2019'])(
    'reads %j',
    text => {
      expect(parseBirthMonth(text, TODAY)).toEqual({ isValid: true, value: '2019-07' });
    }
  );

  it('accepts the current month', () => {
    expect(parseBirthMonth('01/2027', TODAY)).toEqual({ isValid: true, value: '2027-01' });
  });

  it.each([
    ['13/2019', 'month_invalid'],
    ['2019', 'month_invalid'],
    ['7', 'month_invalid'],
    ['02/2027', 'month_future'],
  ])('rejects %j', (text, error) => {
    expect(parseBirthMonth(text, TODAY)).toMatchObject({ isValid: false, error });
  });
});

describe('formatAnswer', () => {
  it.each([
    ['monthlyRent', { monthlyRent: 550 }, '550\u00a0€ par mois'],
    ['monthlyRent', { housingStatus: 'owner' }, null],
    ['monthlyNetIncome', { monthlyNetIncome: null }, null],
    ['hasPartner', {}, 'Non'],
    ['children', {}, 'Aucun'],
    [
      'children',
      { children: [{ birthMonth: '2019-07', custody: 'shared' }] },
      'juillet 2019 (garde alternée)',
    ],
    ['communeCode', { postcode: '13330', communeCode: '13069' }, 'Pélissanne'],
    ['receivedBenefits', { receivedBenefits: ['rsa'] }, 'RSA'],
  ])('words %s of %j', (name: any, answers, expected) => {
    expect(formatAnswer(name, buildProfile(answers), { rsa: { title: 'RSA' } })).toBe(expected);
  });

  it.each(['monthlyRent', 'birthDate'])(
    'prefills %s with text that reads back unchanged',
    (name: any) => {
      const profile = buildProfile({ monthlyRent: 1250.5 });

      expect(parseAnswer(name, formatInputText(name, profile), TODAY)).toEqual({
        isValid: true,
        value: profile[name],
      });
    }
  );
});

describe('profileSchema', () => {
  it('reads a field that the stored profile lacks as unanswered', () => {
    expect(profileSchema.parse({ monthlyRent: 0 })).toEqual({ ...EMPTY_PROFILE, monthlyRent: 0 });
  });

  it('keeps an answer that this version does not know', () => {
    expect(profileSchema.parse({ laterField: 3 })).toMatchObject({ laterField: 3 });
  });

  it.each([{ monthlyRent: NaN }, { birthDate: '1990-02-31' }, { children: [4] }])(
    'rejects %j',
    stored => {
      expect(profileSchema.safeParse(stored).success).toBe(false);
    }
  );
});

it.each([
  ['75011', 1],
  ['06000', 2],
  ['23000', 3],
  ['98800', 0],
  ['13330', undefined],
  ['7501', undefined],
])('finds the housing zone of %s', (postcode, expected) => {
  expect(findHousingZone(postcode)).toBe(expected);
});
