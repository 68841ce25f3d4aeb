import { create } from 'zustand';

interface SaveStatus {
  failedSaves: { key: string; retry: () => void }[];
}

export const useSaveStatusStore = create<SaveStatus>(() => ({ failedSaves: [] }));

/** `retry` is null when the value of `key` was saved. */
export const reportSaveResult = (key: string, retry: (() => void) | null): void => {
  const otherSaves = useSaveStatusStore.getState().failedSaves.filter(save => save.key !== key);
  useSaveStatusStore.setState({
    failedSaves: retry ? [...otherSaves, { key, retry }] : otherSaves,
  });
};

export const retryFailedSaves = (): void =>
  useSaveStatusStore.getState().failedSaves.forEach(save => save.retry());
