import type { TFunction } from 'i18next';

import type { FormTemplate } from '../../domain/content/formSchema';
import type { Report } from '../../domain/documents/report';
import { type FormPlan, hasAmounts } from '../../domain/forms/planForm';
import { formatDate } from '../../domain/text/formatDate';
import { formatWholeEuros } from '../../domain/text/formatNumber';

/** Words the page that replaces a form whose template is not at hand. */
export const buildAnswerSheet = (
  t: TFunction<'forms'>,
  template: FormTemplate,
  plan: FormPlan,
  today: string
): Report => ({
  title: t('answerSheet.title'),
  subtitle: t('answerSheet.subtitle', { title: template.title, number: template.cerfaNumber }),
  sections: [
    {
      title: t('answerSheet.answers'),
      layout: 'facts',
      items: plan.answers.map(({ entry, kind, text }) => ({
        text: entry.label,
        value: kind === 'amount' ? formatWholeEuros(Number(text)) : text,
      })),
      note: hasAmounts(plan) ? t('amountNotice') : undefined,
    },
    {
      title: t('blankFields.title'),
      layout: 'checklist',
      items: plan.blankFields.map(({ label }) => ({ text: label })),
      note: template.description,
    },
  ],
  link: { label: t('answerSheet.blankForm'), url: template.officialUrl },
  footer: t('answerSheet.footer', { date: formatDate(today) }),
});
