import { useEffect, useMemo } from 'react';

import { checkRights, getProfileKey } from '../../domain/followUp/checkRights';
import { useRelease } from '../../stores/contentStore';
import { useFollowUpStore } from '../../stores/followUpStore';
import { useProfile, useProfileStore } from '../../stores/profileStore';
import { useToday } from '../useToday';
import { runInChunks } from './runInChunks';

/** Lets Home appear, or an edit reach the screen, before the check starts. */
const START_DELAY_MS = 400;

/** Keeps the follow-up store up to date. Returns false while it describes an older profile. */
export const useRightsCheck = (): boolean => {
  const profile = useProfile();
  const release = useRelease();
  const today = useToday();
  const isCompleted = useProfileStore(state => state.isQuestionnaireCompleted);
  const profileKey = useMemo(() => getProfileKey(profile), [profile]);

  useEffect(() => {
    if (!isCompleted) return undefined;
    const initialState = useFollowUpStore.getState();

    return runInChunks(
      checkRights(initialState, profile, release, today),
      rights => {
        if (rights === null) return;
        // The user may have confirmed the profile or dismissed updates during the check.
        const { reviewDate, updates } = useFollowUpStore.getState();
        useFollowUpStore.setState({
          ...rights,
          reviewDate: reviewDate === initialState.reviewDate ? rights.reviewDate : reviewDate,
          updates: rights.updates.filter(
            update => updates.includes(update) || !initialState.updates.includes(update)
          ),
        });
      },
      START_DELAY_MS
    );
  }, [isCompleted, profile, release, today]);

  return useFollowUpStore(state => isCompleted && state.snapshot?.profileKey === profileKey);
};
