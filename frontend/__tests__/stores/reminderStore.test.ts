import { DateTime } from 'luxon';

import { useProcedureStore } from '../../src/stores/procedureStore';
import { enableReminders, syncReminders, useReminderStore } from '../../src/stores/reminderStore';
import { createDeadline, createProcedure } from '../domain/deadlines/deadlineFactories';
import { createFakeNotifications } from '../support/fakeNotifications';
import { createFakeServices } from '../support/fakeServices';

const listTriggerTimes = ({ notifications }: ReturnType<typeof createFakeServices>) =>
  [...notifications.scheduled.values()].map(({ triggerTimeMs }) =>
    new Date(triggerTimeMs).toISOString()
  );

const createEnabledServices = async () => {
  const services = createFakeServices();
  await enableReminders(services);
  return services;
};

beforeEach(() =>
  useProcedureStore.setState({
    procedures: [createProcedure({ title: 'Allocation adulte handicapé' })],
    deadlines: [createDeadline({ label: 'Réclamer 920 €', dueDate: '2027-01-15' })],
  })
);

describe('syncReminders', () => {
  it('writes neither the procedure nor the deadline on the lock screen', async () => {
    const { notifications } = await createEnabledServices();

    expect([...notifications.scheduled.values()]).toMatchObject([
      {
        title: 'Une échéance approche',
        body: 'Une démarche est à faire au plus tard le 15 janvier 2027.',
      },
    ]);
  });

  it('schedules a reminder once, however many calls overlap', async () => {
    const services = createFakeServices();

    await Promise.all([
      enableReminders(services),
      syncReminders(services),
      syncReminders(services),
    ]);

    expect(services.notifications.schedule).toHaveBeenCalledTimes(1);
  });

  it('replaces the reminder of a deadline that has moved', async () => {
    const services = await createEnabledServices();
    useProcedureStore.setState({ deadlines: [createDeadline({ dueDate: '2027-01-20' })] });

    await syncReminders(services);

    expect(listTriggerTimes(services)).toEqual(['2027-01-17T08:00:00.000Z']);
  });

  it('moves reminders to 09:00 in a new zone', async () => {
    const services = await createEnabledServices();
    const time = DateTime.fromISO('2027-01-10T18:00', { zone: 'Indian/Reunion' });

    await syncReminders({ ...services, clock: { getCurrentTime: () => time } });

    expect(listTriggerTimes(services)).toEqual(['2027-01-12T05:00:00.000Z']);
  });

  it('schedules nothing without the permission', async () => {
    const services = createFakeServices({
      notifications: createFakeNotifications({ isDenied: true }),
    });

    await enableReminders(services);

    expect(listTriggerTimes(services)).toEqual([]);
    expect(useReminderStore.getState().hasPermission).toBe(false);
  });

  it('reports a refused reminder until a later call schedules it', async () => {
    const services = createFakeServices();
    services.notifications.schedule.mockRejectedValueOnce(new Error('alarm limit reached'));

    await enableReminders(services);
    expect(useReminderStore.getState().failedDeadlineIds).toEqual(['deadline']);
    await syncReminders(services);

    expect(useReminderStore.getState().failedDeadlineIds).toEqual([]);
  });
});
