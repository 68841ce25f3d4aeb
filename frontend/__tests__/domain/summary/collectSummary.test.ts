import { buildDeadline } from '../../../src/domain/deadlines/deadline';
import { buildProcedure } from '../../../src/domain/procedures/procedure';
import { collectSummary } from '../../../src/domain/summary/collectSummary';

const RECORD = { id: 'procedure', createdAt: '2027-01-01T09:00:00Z' };

const buildRow = (code, documents, isAutomatic = false) => ({
  code,
  benefit: { title: code, documents, deadlines: [], isAutomatic },
});

const collect = (monthly, tracker = {}) =>
  collectSummary(
    { groups: { monthly, monthlyUncounted: [], yearly: [], oneOff: [], inKind: [] } },
    { procedures: [], deadlines: [], checkedDocuments: {}, ...tracker },
    '2027-01-10'
  );

it('lists a document that two claims need once, and first', () => {
  const { documents } = collect([buildRow('apl', ['Bail', 'RIB']), buildRow('rsa', ['Rib'])]);

  expect(documents.map(({ label }) => label)).toEqual(['RIB', 'Bail']);
});

it('ticks a document that is ticked for any claim', () => {
  const rows = [buildRow('apl', ['RIB']), buildRow('rsa', ['RIB'])];

  const { documents } = collect(rows, { checkedDocuments: { rsa: ['RIB'] } });

  expect(documents).toEqual([{ label: 'RIB', isChecked: true }]);
});

it('asks no document for an automatic benefit', () => {
  expect(collect([buildRow('energy', ['Facture'], true)]).documents).toEqual([]);
});

it('asks no document for a finished procedure', () => {
  const plan = { title: 'APL', benefitCode: 'apl', documents: ['Bail'] };
  const procedures = [{ ...buildProcedure(plan, RECORD), state: 'done' }];

  expect(collect([buildRow('apl', ['Bail'])], { procedures }).documents).toEqual([]);
});

it('lists the open deadlines by date, overdue ones included', () => {
  const procedures = [buildProcedure({ title: 'APL' }, RECORD)];
  const deadlines = [
    ['2027-03-01', false],
    ['2027-02-01', true],
    ['2027-01-05', false],
  ].map(([dueDate, done]) => ({
    ...buildDeadline({ label: 'Envoyer', dueDate }, { ...RECORD, procedureId: 'procedure' }),
    done,
  }));

  const summary = collect([], { procedures, deadlines });

  expect(summary.deadlines.map(({ dueDate }) => dueDate)).toEqual(['2027-01-05', '2027-03-01']);
});
