import { useRef, useState } from 'react';

export interface RequestFailure {
  error: unknown;
  retry: () => void;
}

interface RequestState<Name> {
  /** The name of the running request, for the button that started it. */
  pendingName: Name | null;
  failure: RequestFailure | null;
  /** Runs `request`, unless one is already running. */
  runRequest: (name: Name, request: () => Promise<void>) => Promise<void>;
  clearFailure: () => void;
}

/** The state of a screen's network actions, which run one at a time. */
export const useRequest = <Name extends string>(): RequestState<Name> => {
  const [pendingName, setPendingName] = useState<Name | null>(null);
  const [failure, setFailure] = useState<RequestFailure | null>(null);
  // A ref, because two taps can arrive before the next render.
  const isRunning = useRef(false);

  const runRequest = async (name: Name, request: () => Promise<void>): Promise<void> => {
    if (isRunning.current) return;
    isRunning.current = true;
    setPendingName(name);
    setFailure(null);
    try {
      await request();
    } catch (error) {
      setFailure({ error, retry: () => runRequest(name, request) });
    }
    isRunning.current = false;
    setPendingName(null);
  };

  return { pendingName, failure, runRequest, clearFailure: () => setFailure(null) };
};
