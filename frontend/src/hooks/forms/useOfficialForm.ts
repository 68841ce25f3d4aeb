import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { renderReportHtml } from '../../domain/documents/report';
import {
  type BlankField,
  hasAmounts,
  type OfferedForm,
  planForm,
} from '../../domain/forms/planForm';
import { type FallbackReason, fillOfficialForm } from '../../services/fillOfficialForm';
import { useProfileStore } from '../../stores/profileStore';
import { useRequest } from '../useRequest';
import { useServices } from '../useServices';
import { useToday } from '../useToday';
import { buildAnswerSheet } from './buildAnswerSheet';

export type FormOutcome =
  | { kind: 'filled'; blankFields: BlankField[]; hasAmounts: boolean }
  | { kind: 'answer_sheet'; reason: FallbackReason };

interface OfficialForm {
  isBusy: boolean;
  hasFailed: boolean;
  outcome: FormOutcome | null;
  exportForm: () => void;
}

export const useOfficialForm = (form: OfferedForm, benefitCode: string): OfficialForm => {
  const { t } = useTranslation('forms');
  const services = useServices();
  const today = useToday();
  const { pendingName, failure, runRequest } = useRequest<'export'>();
  const [outcome, setOutcome] = useState<FormOutcome | null>(null);

  const fillAndShare = async (): Promise<void> => {
    setOutcome(null);
    // Read from the store, since the last missing answer is saved in the same event.
    const plan = planForm(form.template, benefitCode, useProfileStore.getState().profile);
    const result = await fillOfficialForm(services, form, plan);

    // The outcome is set first, because sharing resolves only when the share sheet closes.
    if (typeof result === 'string') {
      setOutcome({ kind: 'answer_sheet', reason: result });
      const html = renderReportHtml(buildAnswerSheet(t, form.template, plan, today), 'spacious');
      await services.documents.shareHtmlAsPdf(html, `reponses_${form.id}.pdf`);
    } else {
      setOutcome({ kind: 'filled', blankFields: result.blankFields, hasAmounts: hasAmounts(plan) });
      await services.documents.sharePdf(result.bytes, `${form.id}.pdf`);
    }
  };

  return {
    isBusy: pendingName !== null,
    hasFailed: failure !== null,
    outcome: failure ? null : outcome,
    exportForm: () => runRequest('export', fillAndShare),
  };
};
