import { readContentDirectory } from '../../../scripts/content/readContentDirectory';
import { checkReferences } from '../../../src/domain/rules/validation/checkReferences';
import { validateRelease } from '../../../src/domain/rules/validation/validateRelease';
import { buildParameter, buildRelease, buildRule, buildSheet, TODAY } from '../../support/rulesets';

const listCodes = release => validateRelease(release, TODAY).map(({ code }) => code);

const buildScenario = (expected, profile = {}) => ({ name: 'Cas', date: TODAY, profile, expected });

it('finds no error in the content directory, scenarios included', () => {
  expect(validateRelease(readContentDirectory(), TODAY)).toEqual([]);
});

it.each([
  ['invalid_schema', { period: 'weekly' }],
  ['unknown_key', { condition: { all: ['true'], aplicable: 'false' } }],
  ['unknown_name', { condition: 'agee > 18' }],
  ['unknown_name', { steps: ['missing_step'] }],
  ['duplicate_name', { rules: { age: buildRule('double', '1.0') } }],
  ['invalid_expression', { payable: '1.0 +' }],
  ['invalid_expression', { payable: 'employment * 2.0' }],
  ['type_mismatch', { payable: 'age > 18' }],
  ['type_mismatch', { payable: { all: ['true'] } }],
  ['type_mismatch', { condition: { all: ['age'] } }],
  ['forbidden_operator', { condition: 'age > 18 && has_partner' }],
  ['forbidden_operator', { payable: 'has_partner ? 1.0 : 2.0' }],
  ['integer_literal', { payable: 'age * 12' }],
  ['unknown_function', { condition: 'size(children) > 0' }],
  ['unknown_property', { condition: 'children.exists(child, child.agee < 3)' }],
  ['unknown_option', { condition: "housing_status == 'tenent'" }],
  ['unknown_option', { condition: "employment in ['student', 'intern']" }],
  ['unknown_option', { condition: "'apl' in received_benefits" }],
  ['cycle', { payable: 'aid_amount' }],
  ['unknown_placeholder', { notes: ['Avant {age_limit} ans.'] }],
  ['estimate_mismatch', { estimate: 'none' }],
  ['unofficial_url', { officialUrl: 'https://caf.fr.example.com/' }],
  ['unofficial_url', { officialUrl: 'https://www.caf.fr@example.com/' }],
  ['unofficial_url', { officialUrl: 'https://notcaf.fr/' }],
  ['scenario_failed', { scenarios: [buildScenario({ status: 'eligible', amount: 1200 })] }],
  ['invalid_scenario', { scenarios: [buildScenario({ status: 'eligible' }, { rent: 1 })] }],
  ['invalid_scenario', { scenarios: [buildScenario({ status: 'eligible' }, { employment: 'x' })] }],
])('reports %s for the benefit %j', (code, aid) => {
  expect(listCodes(buildRelease({ aid }))).toEqual([code]);
});

it.each([
  ['parameter_without_value', [{ from: '2027-02-01', value: 1 }]],
  [
    'duplicate_parameter_date',
    [
      { from: '2026-01-01', value: 1 },
      { from: '2026-01-01', value: 2 },
    ],
  ],
  [
    'inconsistent_parameter_values',
    [
      { from: '2026-01-01', value: 1 },
      { from: '2026-02-01', value: [2] },
    ],
  ],
])('reports %s', (code, values) => {
  const parameters = { base: buildParameter(0, { values }) };

  expect(listCodes(buildRelease({}, { parameters }))).toEqual([code]);
});

it('allows && inside a list macro', () => {
  const condition = 'children.exists(child, child.age > 2 && child.age < 6)';

  expect(listCodes(buildRelease({ aid: { condition } }))).toEqual([]);
});

it('locates an error by rule, path and character range', () => {
  const [error] = validateRelease(buildRelease({ aid: { payable: 'age * 12' } }), TODAY);

  expect(error).toMatchObject({
    section: 'benefits',
    itemId: 'aid',
    ruleName: 'aid_payable',
    path: ['rules', 'aid_payable', 'formula'],
    range: { start: 6, end: 8 },
    details: { suggestion: '12.0' },
  });
});

it('refuses a sheet placeholder that depends on the profile', () => {
  const sheets = { sheet: buildSheet({ body: '{aid_payable}' }) };

  expect(listCodes(buildRelease({ aid: { payable: 'age' } }, { sheets }))).toEqual([
    'invalid_placeholder',
  ]);
});

it('reports each id that points nowhere', () => {
  const release = buildRelease(
    { aid: { sheetId: 'no_sheet', formTemplateId: 'no_form' } },
    { sheets: { sheet: buildSheet({ benefitCodes: ['aid', 'no_benefit'] }) } }
  );

  expect(checkReferences(release).map(({ details }) => details)).toEqual([
    { targetSection: 'sheets', targetId: 'no_sheet' },
    { targetSection: 'forms', targetId: 'no_form' },
    { targetSection: 'benefits', targetId: 'no_benefit' },
  ]);
});
