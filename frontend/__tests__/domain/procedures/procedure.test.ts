import {
  findPlannedProcedure,
  listOpenDeadlines,
  type Procedure,
} from '../../../src/domain/procedures/procedure';
import { sortProcedures } from '../../../src/domain/procedures/sortProcedures';
import { createDeadline, createProcedure } from '../deadlines/deadlineFactories';

describe('sortProcedures', () => {
  it('puts overdue procedures first and those without an open deadline last', () => {
    const procedures = ['ticked', 'upcoming', 'overdue'].map(id => createProcedure({ id }));
    const deadlines = [
      createDeadline({ procedureId: 'ticked', dueDate: '2026-01-01', done: true }),
      createDeadline({ procedureId: 'upcoming', dueDate: '2027-02-01' }),
      createDeadline({ procedureId: 'overdue', dueDate: '2027-06-01' }),
      createDeadline({ procedureId: 'overdue', dueDate: '2026-12-01' }),
    ];

    const ids = sortProcedures(procedures, deadlines).map(({ procedure }) => procedure.id);

    expect(ids).toEqual(['overdue', 'upcoming', 'ticked']);
  });
});

describe('listOpenDeadlines', () => {
  it.each<[Partial<Procedure>, number]>([
    [{ state: 'in_progress' }, 1],
    [{ state: 'done', benefitCode: 'rsa' }, 1],
    [{ state: 'done', claimId: 'claim' }, 0],
    [{ state: 'abandoned' }, 0],
  ])('for a procedure with %j, keeps %i deadline', (values, count) => {
    expect(listOpenDeadlines([createProcedure(values)], [createDeadline()])).toHaveLength(count);
  });
});

describe('findPlannedProcedure', () => {
  it('never matches a plan that has neither a benefit nor a claim', () => {
    expect(findPlannedProcedure([createProcedure()], {})).toBeUndefined();
  });
});
