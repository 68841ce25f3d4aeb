import { useState, type ReactNode } from 'react';

import QuestionSheet from '../../components/profile/QuestionSheet';
import type { FieldName } from '../../domain/profile/registry';

interface QuestionSheetControls {
  askQuestions: (fields: FieldName[]) => void;
  /** To render anywhere in the screen. */
  questionSheet: ReactNode;
}

export const useQuestionSheet = (): QuestionSheetControls => {
  const [fields, setFields] = useState<FieldName[]>([]);

  return {
    askQuestions: setFields,
    questionSheet: fields.length > 0 && (
      <QuestionSheet fields={fields} onClose={() => setFields([])} />
    ),
  };
};
