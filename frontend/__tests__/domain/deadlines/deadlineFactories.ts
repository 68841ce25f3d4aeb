import { buildDeadline, type Deadline } from '../../../src/domain/deadlines/deadline';
import { buildProcedure, type Procedure } from '../../../src/domain/procedures/procedure';

const CREATED_AT = '2026-12-01T12:00:00.000Z';

export const QUARTERLY = { startDate: '2026-11-30', everyMonths: 3 };

export const createDeadline = (values: Partial<Deadline> = {}): Deadline => ({
  ...buildDeadline(
    { label: 'Envoyer le dossier', dueDate: '2027-01-15' },
    { id: 'deadline', procedureId: 'procedure', createdAt: CREATED_AT }
  ),
  ...values,
});

export const createProcedure = (values: Partial<Procedure> = {}): Procedure => ({
  ...buildProcedure({ title: 'Aide au logement' }, { id: 'procedure', createdAt: CREATED_AT }),
  ...values,
});
