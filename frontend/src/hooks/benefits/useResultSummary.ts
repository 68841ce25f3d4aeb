import type { Release } from '../../domain/content/releaseSchema';
import type { Profile } from '../../domain/profile/registry';
import { summarizeResults, type ResultSummary } from '../../domain/results/summarizeResults';
import { useRelease } from '../../stores/contentStore';
import { useProfile } from '../../stores/profileStore';
import { useToday } from '../useToday';

/** Shared by every mounted screen, so that one change evaluates the rules once. */
const summaries = new WeakMap<
  Profile,
  { release: Release; date: string; summary: ResultSummary }
>();

const getSummary = (profile: Profile, release: Release, date: string): ResultSummary => {
  const cached = summaries.get(profile);
  if (cached?.release === release && cached.date === date) return cached.summary;

  const summary = summarizeResults(profile, release, date);
  summaries.set(profile, { release, date, summary });
  return summary;
};

export const useResultSummary = (): ResultSummary =>
  getSummary(useProfile(), useRelease(), useToday());
