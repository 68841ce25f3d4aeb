import { useState } from 'react';

import {
  createDraft,
  parseDraft,
  type AnswerDraft,
  type DraftResult,
} from '../../domain/profile/answerDraft';
import type { FieldName, Profile } from '../../domain/profile/registry';
import { useToday } from '../useToday';

export type DraftError = Extract<DraftResult, { isValid: false }>;

export interface AnswerForm {
  getDraft: (name: FieldName) => AnswerDraft;
  setDraft: (name: FieldName, draft: AnswerDraft) => void;
  errors: Partial<Record<FieldName, DraftError>>;
  /** Returns the answers, or null after showing an error beside each invalid one. */
  validate: () => Partial<Profile> | null;
  listValidAnswers: () => Partial<Profile>;
}

/** Holds what the user enters for `fields`, starting from the answers of `profile`. */
export const useAnswerForm = (fields: FieldName[], profile: Profile): AnswerForm => {
  const today = useToday();
  const [drafts, setDrafts] = useState<Partial<Record<FieldName, AnswerDraft>>>({});
  const [errors, setErrors] = useState<AnswerForm['errors']>({});

  const getDraft = (name: FieldName) => drafts[name] ?? createDraft(name, profile);
  const parseDrafts = () =>
    fields.map(name => ({ name, result: parseDraft(name, getDraft(name), today) }));
  const listValidAnswers = () =>
    Object.fromEntries(
      parseDrafts().flatMap(({ name, result }) => (result.isValid ? [[name, result.value]] : []))
    );

  return {
    getDraft,
    errors,
    listValidAnswers,
    setDraft(name, draft) {
      setDrafts(current => ({ ...current, [name]: draft }));
      setErrors(current => ({ ...current, [name]: undefined }));
    },
    validate() {
      const failures = parseDrafts().filter(({ result }) => !result.isValid);
      setErrors(Object.fromEntries(failures.map(({ name, result }) => [name, result])));
      return failures.length > 0 ? null : listValidAnswers();
    },
  };
};
