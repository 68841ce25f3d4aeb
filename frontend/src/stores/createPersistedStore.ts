import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { KeyValueStorage } from '../services/services';
import { reportSaveResult } from './saveStatusStore';

interface Options<State> {
  name: string;
  schema: z.ZodType<State>;
  initialState: State;
  /** Entry `n` converts the state of format version `n + 1` to the next version. */
  migrations?: ((state: unknown) => unknown)[];
}

export interface Persistence {
  key: string;
  /** Reads the stored state, then saves each change. If it rejects, nothing is ever written. */
  load(storage: KeyValueStorage): Promise<void>;
  /** Restores the initial state; rejects if the stored one could not be replaced. */
  clear(storage: KeyValueStorage): Promise<void>;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & { persistence: Persistence };

const envelopeSchema = z.object({ version: z.int().positive(), state: z.unknown() });

/**
 * Creates a store of plain data that is saved after each change. zustand's `persist` is not used:
 * it overwrites data that failed to load, and it reports no failed write.
 */
export const createPersistedStore = <State extends object>({
  name,
  schema,
  initialState,
  migrations = [],
}: Options<State>): PersistedStore<State> => {
  const key = `pecule:user:${name}`;
  const currentVersion = migrations.length + 1;
  const useStore = create<State>(() => initialState);
  let lastWrite = Promise.resolve();
  let stopSaving = () => {};

  const parseState = (text: string): State => {
    const { version, state } = envelopeSchema.parse(JSON.parse(text));
    if (version > currentVersion) {
      throw new Error(`${key} has format version ${version}, above ${currentVersion}`);
    }
    return schema.parse(
      migrations.slice(version - 1).reduce((old, migrate) => migrate(old), state)
    );
  };

  const startSaving = (storage: KeyValueStorage): void => {
    // Writes run in order; changes made while one is queued are saved together.
    let isWriteQueued = false;
    const write = async (): Promise<void> => {
      isWriteQueued = false;
      try {
        await storage.setItem(
          key,
          JSON.stringify({ version: currentVersion, state: useStore.getState() })
        );
        reportSaveResult(key, null);
      } catch {
        reportSaveResult(key, queueWrite);
      }
    };
    const queueWrite = (): void => {
      if (isWriteQueued) return;
      isWriteQueued = true;
      lastWrite = lastWrite.then(write);
    };
    stopSaving = useStore.subscribe(queueWrite);
  };

  const persistence: Persistence = {
    key,
    async load(storage) {
      stopSaving();
      await lastWrite;
      const text = await storage.getItem(key);
      useStore.setState(text === null ? initialState : parseState(text), true);
      startSaving(storage);
    },
    async clear(storage) {
      await lastWrite;
      await storage.removeItem(key);
      stopSaving();
      reportSaveResult(key, null);
      startSaving(storage);
      useStore.setState(initialState, true);
    },
  };

  return Object.assign(useStore, { persistence });
};
