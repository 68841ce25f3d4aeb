import { useState } from 'react';

import {
  findFirstUnansweredScreen,
  listQuestionnaireScreens,
  type QuestionnaireScreen,
} from '../../domain/profile/questionnaire';
import type { FieldName, Profile } from '../../domain/profile/registry';
import {
  markFieldsSkipped,
  saveAnswers,
  useProfile,
  useProfileStore,
} from '../../stores/profileStore';

interface Questionnaire {
  /** Undefined on the closing summary. */
  screen: QuestionnaireScreen | undefined;
  screens: QuestionnaireScreen[];
  /** Saves `answers`, marks the screen's other fields as skipped, and moves on. */
  advance: (answers: Partial<Profile>) => void;
  /** Undefined on the first question. */
  goBack: (() => void) | undefined;
}

const findResumeScreenId = (): FieldName | undefined => {
  const { profile, skippedFields } = useProfileStore.getState();
  return findFirstUnansweredScreen(profile, skippedFields as FieldName[])?.id;
};

export const useQuestionnaire = (): Questionnaire => {
  const [screenId, setScreenId] = useState(findResumeScreenId);
  const screens = listQuestionnaireScreens(useProfile());
  const screen = screens.find(({ id }) => id === screenId);
  const previousScreen = screens[(screen ? screens.indexOf(screen) : screens.length) - 1];

  return {
    screen,
    screens,
    goBack: previousScreen && (() => setScreenId(previousScreen.id)),
    advance(answers) {
      markFieldsSkipped(screen?.fields.filter(name => !(name in answers)) ?? []);
      const nextScreens = listQuestionnaireScreens(saveAnswers(answers));
      setScreenId(nextScreens[nextScreens.findIndex(({ id }) => id === screenId) + 1]?.id);
    },
  };
};
