import { addToDate } from '../calendar';
import type { DeadlinePlan } from '../deadlines/deadline';
import type { ProcedurePlan } from '../procedures/procedure';
import { formatEuros } from '../text/formatNumber';
import type { ClaimContext, ClaimMessage, ClaimType, TimeLimit } from './assessment';
import { getCurrentValue } from './claimParameters';

const SHEET_URL = 'https://www.service-public.gouv.fr/particuliers/vosdroits/';

/** The pace that the app suggests; legal time limits are parameters. */
const SENDING_DAYS = 7;
const REPLY_DAYS = 15;
const BANK_REPLY_DAYS = 30;
const CONCILIATION_DAYS = 90;

const TIME_LIMIT_SETTINGS = {
  receipt_contest: { stepId: 'formal_notice', remindDaysBefore: 14 },
  mediation_referral: { stepId: 'mediation', remindDaysBefore: 30 },
  termination_dispute: { stepId: 'court', remindDaysBefore: 30 },
  limitation: { stepId: 'court', remindDaysBefore: 60 },
} satisfies Record<TimeLimit['key'], Partial<DeadlinePlan>>;

const DOCUMENTS = {
  deposit: ['lease', 'inventories', 'key_receipt', 'postal_receipt'],
  bank_fees: ['statements', 'fee_summary', 'postal_receipt'],
  cdd_bonus: ['contract', 'payslips', 'final_settlement', 'postal_receipt'],
} as const;

interface Stage {
  /** The ids other than `court` are the kinds of letter that the step sends. */
  id: 'formal_notice' | 'reminder' | 'mediation' | 'court';
  title: ClaimMessage['code'];
  description: ClaimMessage['code'];
  date: string;
  sheetId?: string;
}

export interface EscalationOptions {
  type: ClaimType;
  timeLimits: TimeLimit[];
  /** Date on which the procedure was started. */
  startDate: string;
  sentDate: string | null;
  context: ClaimContext;
  translate: (message: ClaimMessage) => string;
}

const defineStage = (
  id: Stage['id'],
  name: 'send' | 'reminder' | 'conciliation' | 'mediator' | 'judge' | 'tribunal' | 'labour_court',
  date: string,
  sheetId?: string
): Stage => ({ id, title: `step_${name}`, description: `step_${name}_description`, date, sheetId });

const listLaterStages = (type: ClaimType, sentDate: string, context: ClaimContext): Stage[] => {
  const addDays = (days: number) => addToDate(sentDate, { days });

  switch (type) {
    case 'deposit':
      return [
        defineStage('reminder', 'reminder', addDays(REPLY_DAYS)),
        defineStage('mediation', 'conciliation', addDays(2 * REPLY_DAYS), 'F1216'),
        defineStage('court', 'judge', addDays(2 * REPLY_DAYS + CONCILIATION_DAYS), 'F1783'),
      ];
    case 'bank_fees': {
      const months = getCurrentValue(context, 'bank_complaint_reply_months');
      // The mediator refuses a request made before the bank's time to reply has run out.
      const mediationDate = addToDate(sentDate, { months, days: REPLY_DAYS });
      const days = getCurrentValue(context, 'bank_mediation_proposal_days') + REPLY_DAYS;
      return [
        defineStage('reminder', 'reminder', addDays(BANK_REPLY_DAYS)),
        defineStage('mediation', 'mediator', mediationDate, 'F20523'),
        defineStage('court', 'tribunal', addToDate(mediationDate, { days })),
      ];
    }
    case 'cdd_bonus':
      return [
        defineStage('reminder', 'reminder', addDays(REPLY_DAYS)),
        defineStage('court', 'labour_court', addDays(3 * REPLY_DAYS), 'F2360'),
      ];
  }
};

const listTimeLimits = (options: EscalationOptions): TimeLimit[] => {
  if (options.type !== 'bank_fees') return options.timeLimits;
  const months = getCurrentValue(options.context, 'bank_mediation_referral_months');
  const date = addToDate(options.sentDate ?? options.startDate, { months });
  return [...options.timeLimits, { key: 'mediation_referral', date }];
};

/** Plans the steps of a claim, from the first letter to court, with their deadlines. */
export const planEscalation = (
  options: EscalationOptions
): Required<Pick<ProcedurePlan, 'steps' | 'documents' | 'deadlines'>> => {
  const { type, context, translate } = options;
  const sendingDate = addToDate(options.startDate, { days: SENDING_DAYS });
  const stages = [
    defineStage('formal_notice', 'send', sendingDate),
    ...listLaterStages(type, options.sentDate ?? sendingDate, context),
  ];
  const timeLimits = listTimeLimits(options);
  const values = {
    stampFee: formatEuros(getCurrentValue(context, 'court_stamp_fee')),
    threshold: formatEuros(getCurrentValue(context, 'court_conciliation_threshold')),
    replyMonths: getCurrentValue(context, 'bank_complaint_reply_months'),
    proposalDays: getCurrentValue(context, 'bank_mediation_proposal_days'),
  };

  /** A suggested date never falls after a legal limit of its step or of a later one. */
  const getDueDate = (stage: Stage): string => {
    const stepIds: string[] = stages.slice(stages.indexOf(stage)).map(({ id }) => id);
    return timeLimits
      .filter(({ key }) => stepIds.includes(TIME_LIMIT_SETTINGS[key].stepId))
      .reduce((date, limit) => (limit.date < date ? limit.date : date), stage.date);
  };

  return {
    steps: stages.map(stage => ({
      id: stage.id,
      title: translate({ code: stage.title }),
      description: translate({ code: stage.description, values }),
      url: stage.sheetId && `${SHEET_URL}${stage.sheetId}`,
    })),
    documents: DOCUMENTS[type].map(name => translate({ code: `document_${name}` })),
    deadlines: [
      ...stages.map(stage => ({
        sourceKey: stage.id,
        stepId: stage.id,
        label: translate({ code: stage.title }),
        dueDate: getDueDate(stage),
      })),
      ...timeLimits.map(({ key, date }) => ({
        ...TIME_LIMIT_SETTINGS[key],
        sourceKey: key,
        label: translate({ code: `limit_${key}` }),
        dueDate: date,
      })),
    ],
  };
};
