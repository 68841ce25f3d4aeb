import { acceptRelease } from '../../../src/domain/rules/acceptRelease';
import { buildRelease, loadRelease } from '../../support/rulesets';

it('accepts the published content', () => {
  expect(acceptRelease(loadRelease()).isValid).toBe(true);
});

it.each([
  ['an HTML page', '<html></html>'],
  ['null', null],
  ['a later schema version', buildRelease({ aid: {} }, { schemaVersion: 2 })],
  ['a benefit without a title', buildRelease({ aid: { title: undefined } })],
  ['an unknown field', buildRelease({ aid: { condition: 'future_field > 0' } })],
  ['an unknown function', buildRelease({ aid: { payable: 'sqrt(4.0)' } })],
  ['an unknown condition', buildRelease({ aid: { conditions: ['missing_rule'] } })],
  ['a syntax error', buildRelease({ aid: { payable: '1.0 +' } })],
])('rejects %s', (_name, data) => {
  expect(acceptRelease(data).isValid).toBe(false);
});

it('accepts a benefit written for a later engine', () => {
  const later = { minEngineVersion: 999, condition: { futureForm: ['future_field'] } };

  expect(acceptRelease(buildRelease({ aid: {}, later })).isValid).toBe(true);
});

it('accepts a key that a later app added', () => {
  expect(acceptRelease(buildRelease({ aid: { futureKey: 1 } })).isValid).toBe(true);
});
