import { useTranslation } from 'react-i18next';

import { getCaseId, listReplyKinds, type Notice } from '../../domain/agency/notice';
import { listTimeLimits } from '../../domain/agency/timeLimits';
import { getNumberParameter } from '../../domain/content/parameters';
import { formatNumber } from '../../domain/text/formatNumber';
import { useRelease } from '../../stores/contentStore';
import { saveAgencyCase, useAgencyCase } from '../../stores/followUpStore';
import { startProcedure } from '../../stores/procedureStore';
import { useServices } from '../useServices';
import { useToday } from '../useToday';

const SEND_STEP_ID = 'send';

/** Returns a function that saves the case and procedure of `notice`, unless they exist. */
export const useTrackNotice = (notice: Notice) => {
  const { t } = useTranslation('agency');
  const services = useServices();
  const { parameters } = useRelease();
  const today = useToday();
  const caseId = getCaseId(notice);
  const existingCase = useAgencyCase(caseId);

  const listSteps = () => {
    const months = getNumberParameter(parameters, 'agency_silence_months', today);
    const waitDescription =
      notice.kind === 'enforcement_order'
        ? t('procedure.wait.court')
        : t('procedure.wait.description', { months });
    return [
      { id: SEND_STEP_ID, ...t('procedure.send', { returnObjects: true }) },
      { id: 'wait', title: t('procedure.wait.title'), description: waitDescription },
      { id: 'escalate', ...t('procedure.escalate', { returnObjects: true }) },
    ];
  };

  const listDeadlines = () =>
    listTimeLimits(notice, parameters, today)
      .filter(({ dueDate }) => dueDate >= today)
      .map(({ kind, dueDate }) => {
        // The letter sent may ask for remission or instalments, which preserves no right to contest.
        const isMetByReply =
          (kind !== 'appeal' && kind !== 'opposition') || listReplyKinds(notice).length === 1;
        return {
          label: t(`limits.${kind}.label`),
          dueDate,
          sourceKey: kind,
          stepId: isMetByReply ? SEND_STEP_ID : null,
        };
      });

  return (): { caseId: string; procedureId: string } => {
    if (!existingCase) {
      const amountText = notice.amount === null ? '' : formatNumber(notice.amount);
      saveAgencyCase(caseId, { notice, amountText, monthlyPaymentText: '', replies: {} });
    }
    const procedureId = startProcedure(services, {
      title: t('procedure.title', {
        kind: t(`kinds.${notice.kind}.title`),
        regime: t(`shortRegimes.${notice.regime}`),
      }),
      claimId: caseId,
      steps: listSteps(),
      documents: t('procedure.documents').split('\n'),
      deadlines: listDeadlines(),
    });
    return { caseId, procedureId };
  };
};
