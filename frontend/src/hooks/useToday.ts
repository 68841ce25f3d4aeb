import { createContext, useContext } from 'react';

export const TodayContext = createContext<string | null>(null);

/** Returns the ISO date in Europe/Paris, and renders again when it changes. */
export const useToday = (): string => {
  const today = useContext(TodayContext);
  if (today === null) throw new Error('useToday was called outside TodayProvider');
  return today;
};
