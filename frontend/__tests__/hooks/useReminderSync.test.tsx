import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useReminderSync } from '../../src/hooks/tracker/useReminderSync';
import { addDeadline, useProcedureStore } from '../../src/stores/procedureStore';
import { createDeadline, createProcedure } from '../domain/deadlines/deadlineFactories';
import { renderWithServices } from '../support/renderWithServices';

const ReminderSync = () => {
  useReminderSync();
  return null;
};

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  useProcedureStore.setState({ procedures: [createProcedure()], deadlines: [createDeadline()] });
});

describe('useReminderSync', () => {
  it('requests no permission at launch', async () => {
    const { notifications } = await renderWithServices(<ReminderSync />);

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('requests the permission when a deadline is added, then schedules every reminder', async () => {
    const services = await renderWithServices(<ReminderSync />);

    await act(async () =>
      addDeadline(services, 'procedure', { label: 'Appeler', dueDate: '2027-02-01' })
    );

    expect(services.notifications.scheduled.size).toBe(2);
  });

  it('schedules reminders on return from the settings', async () => {
    const { notifications } = await renderWithServices(<ReminderSync />);
    await notifications.requestPermission();

    await act(async () =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener('active'))
    );

    expect(notifications.scheduled.size).toBe(1);
  });
});
