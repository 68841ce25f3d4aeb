import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { listOpenDeadlines } from '../../domain/procedures/procedure';
import { useProcedureStore } from '../../stores/procedureStore';
import { enableReminders, syncReminders, useReminderStore } from '../../stores/reminderStore';
import { useOnForeground } from '../useOnForeground';
import { useServices } from '../useServices';

/** Reconciles reminders at launch, on foreground and after each edit, and opens a tapped one. */
export const useReminderSync = (): void => {
  const services = useServices();
  const navigation = useNavigation();
  const openDeadlines = useProcedureStore(
    useShallow(state => listOpenDeadlines(state.procedures, state.deadlines))
  );
  const previousCountRef = useRef(openDeadlines.length);
  const hasAskedRef = useRef(false);

  useEffect(() => {
    // The permission is requested when a deadline is added, never at launch.
    const isAdded = openDeadlines.length > previousCountRef.current;
    previousCountRef.current = openDeadlines.length;
    if (isAdded && !hasAskedRef.current && !useReminderStore.getState().hasPermission) {
      hasAskedRef.current = true;
      enableReminders(services);
    } else {
      syncReminders(services);
    }
  }, [openDeadlines, services]);

  useOnForeground(() => syncReminders(services));

  useEffect(
    () =>
      services.notifications.subscribeToTaps(procedureId =>
        navigation.navigate('ProcedureDetail', { procedureId })
      ),
    [navigation, services]
  );
};
