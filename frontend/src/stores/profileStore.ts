import { z } from 'zod';

import { profileSchema } from '../domain/profile/profileSchema';
import { EMPTY_PROFILE, type FieldName, type Profile } from '../domain/profile/registry';
import { createPersistedStore } from './createPersistedStore';

export const useProfileStore = createPersistedStore({
  name: 'profile',
  schema: z.object({
    profile: profileSchema,
    /** Questions passed over, at which the questionnaire does not resume. */
    skippedFields: z.array(z.string()),
    isQuestionnaireCompleted: z.boolean(),
  }),
  initialState: { profile: EMPTY_PROFILE, skippedFields: [], isQuestionnaireCompleted: false },
});

export const useProfile = (): Profile => useProfileStore(state => state.profile);

/** Returns the profile with `answers` applied. */
export const saveAnswers = (answers: Partial<Profile>): Profile => {
  const profile = { ...useProfileStore.getState().profile, ...answers };
  useProfileStore.setState({ profile });
  return profile;
};

export const markFieldsSkipped = (fields: FieldName[]): void =>
  useProfileStore.setState(state => ({
    skippedFields: [...new Set([...state.skippedFields, ...fields])],
  }));

export const completeQuestionnaire = (): void =>
  useProfileStore.setState({ isQuestionnaireCompleted: true });
