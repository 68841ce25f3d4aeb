import { COMMANDS } from '../../scripts/content/commands';
import { buildParameter, buildRelease, buildSheet, TODAY } from '../support/rulesets';

const buildReleaseWithBase = (value, overrides = {}) =>
  buildRelease(
    { aid: { payable: 'base' }, other: {} },
    { parameters: { base: buildParameter(value, { label: 'Montant de base' }) }, ...overrides }
  );

it('reports a malformed release as a result of validate', () => {
  const { errors } = COMMANDS.validate({ release: [], date: TODAY });

  expect(errors).toMatchObject([{ code: 'invalid_schema', section: 'release' }]);
});

it('lists only the benefits that differ between two releases', () => {
  const { households } = COMMANDS.compare({
    before: buildReleaseWithBase(10),
    after: buildReleaseWithBase(12),
    date: TODAY,
  });

  expect(households[0].changes).toEqual([
    {
      benefitCode: 'aid',
      title: 'aid',
      before: { status: 'eligible', amount: 10 },
      after: { status: 'eligible', amount: 12 },
    },
  ]);
});

it('labels fields, parameters and rules', () => {
  expect(COMMANDS.describe({ release: buildReleaseWithBase(10) }).labels).toMatchObject({
    monthly_rent: 'Loyer hors charges',
    base: 'Montant de base',
    aid_payable: 'Règle',
  });
});

it('renders a sheet’s placeholder without its period', () => {
  const release = buildReleaseWithBase(651.69, {
    sheets: { sheet: buildSheet({ body: 'Base {base}.' }) },
  });

  expect(COMMANDS['render-sheets']({ release, date: TODAY })).toEqual({
    bodies: { sheet: 'Base 651,69\u00a0€.' },
  });
});
