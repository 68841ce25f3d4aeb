import { editDeadline } from '../../src/domain/deadlines/deadline';
import {
  deleteDeadline,
  deleteProcedure,
  markStep,
  rescheduleDeadlines,
  startProcedure,
  toggleDocument,
  updateDeadline,
  useProcedureStore,
} from '../../src/stores/procedureStore';
import { createFakeServices } from '../support/fakeServices';

const DEADLINE = {
  label: 'Relancer',
  dueDate: '2027-02-01',
  sourceKey: 'reminder',
  stepId: 'send',
};
const MOVED_DEADLINE = { ...DEADLINE, dueDate: '2027-02-10' };
const PLAN = {
  title: 'RSA',
  benefitCode: 'rsa',
  steps: [{ id: 'send', title: 'Envoyer', description: '' }],
  deadlines: [DEADLINE],
};

const { getState } = useProcedureStore;

const startSampleProcedure = async () => {
  const services = createFakeServices();
  await useProcedureStore.persistence.load(services.storage);
  const procedureId = startProcedure(services, PLAN);
  return { services, procedureId, deadlineId: getState().deadlines[0]?.id ?? '' };
};

describe('procedure store', () => {
  it('starts the procedure of a benefit once', async () => {
    const { services, procedureId } = await startSampleProcedure();

    expect(startProcedure(services, PLAN)).toBe(procedureId);
    expect(getState().deadlines).toHaveLength(1);
  });

  it('reads back what it saved', async () => {
    const { services } = await startSampleProcedure();
    const savedState = getState();

    await useProcedureStore.persistence.load(services.storage);

    expect(getState()).toEqual(savedState);
  });

  it('ticks the deadline of a ticked step, and puts the procedure in progress', async () => {
    const { services, procedureId } = await startSampleProcedure();

    markStep(services, procedureId, 'send', true);

    expect(getState()).toMatchObject({
      procedures: [{ state: 'in_progress' }],
      deadlines: [{ done: true }],
    });
  });

  it('deletes the deadlines of a procedure, and keeps the ticks of its benefit', async () => {
    const { procedureId } = await startSampleProcedure();
    toggleDocument('rsa', 'RIB');

    deleteProcedure(procedureId);

    expect(getState()).toEqual({
      procedures: [],
      deadlines: [],
      checkedDocuments: { rsa: ['RIB'] },
    });
  });
});

describe('rescheduleDeadlines', () => {
  it('moves a planned deadline', async () => {
    const { services, procedureId } = await startSampleProcedure();

    rescheduleDeadlines(services, procedureId, [MOVED_DEADLINE], [DEADLINE]);

    expect(getState().deadlines).toMatchObject([{ dueDate: '2027-02-10' }]);
  });

  it('keeps a date that the user chose', async () => {
    const { services, procedureId, deadlineId } = await startSampleProcedure();
    updateDeadline(services, deadlineId, deadline =>
      editDeadline(deadline, { ...deadline, dueDate: '2027-03-01' })
    );

    rescheduleDeadlines(services, procedureId, [MOVED_DEADLINE], [DEADLINE]);

    expect(getState().deadlines).toMatchObject([{ dueDate: '2027-03-01' }]);
  });

  it('adds a new time limit, but not a deadline that the user deleted', async () => {
    const { services, procedureId, deadlineId } = await startSampleProcedure();
    deleteDeadline(deadlineId);

    rescheduleDeadlines(
      services,
      procedureId,
      [MOVED_DEADLINE, { ...DEADLINE, sourceKey: 'receipt_contest' }],
      [DEADLINE]
    );

    expect(getState().deadlines).toMatchObject([{ sourceKey: 'receipt_contest' }]);
  });
});
