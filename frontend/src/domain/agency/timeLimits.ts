import { addToDate } from '../calendar';
import type { Source } from '../content/commonSchema';
import { getNumberParameter, type Parameters } from '../content/parameters';
import type { Notice, NoticeKind, Regime } from './notice';

type LegalLimitKind = 'rectification' | 'response' | 'appeal' | 'opposition';

export interface TimeLimit {
  kind: LegalLimitKind | 'printed';
  dueDate: string;
  source?: Source;
}

/** The parameter that holds the duration of each limit, by kind of notice. */
type LimitParameters = Partial<Record<NoticeKind, Partial<Record<LegalLimitKind, string>>>>;

const createFundLimits = (appeal: string, rectification?: string): LimitParameters => ({
  overpayment: { appeal, ...(rectification && { rectification }) },
  decision: { appeal },
  formal_notice: { response: 'agency_formal_notice_months' },
  enforcement_order: { opposition: 'agency_opposition_days' },
});

const SOCIAL_SECURITY_LIMITS = createFundLimits(
  'agency_social_security_appeal_months',
  'agency_rectification_days'
);

const LIMIT_PARAMETERS: Record<Regime, LimitParameters> = {
  rsa: createFundLimits('agency_rsa_appeal_months'),
  // Code de la construction et de l'habitation R823-24 extends R133-9-2 to housing aid.
  housing_aid: createFundLimits('agency_housing_aid_appeal_months', 'agency_rectification_days'),
  activity_bonus: createFundLimits('agency_activity_bonus_appeal_months'),
  family: SOCIAL_SECURITY_LIMITS,
  cpam: SOCIAL_SECURITY_LIMITS,
  france_travail: {
    overpayment: {
      response: 'agency_france_travail_response_months',
      appeal: 'agency_france_travail_appeal_months',
    },
    decision: { appeal: 'agency_france_travail_appeal_months' },
    formal_notice: { response: 'agency_france_travail_formal_notice_months' },
    enforcement_order: { opposition: 'agency_france_travail_opposition_days' },
  },
  crous: {
    overpayment: { appeal: 'agency_crous_appeal_months' },
    decision: { appeal: 'agency_crous_appeal_months' },
  },
};

/**
 * Lists the limits that run from the receipt of `notice`, earliest first. A date that falls on a
 * weekend or a public holiday is not postponed, so that it is never later than the legal one.
 */
export const listTimeLimits = (
  notice: Notice,
  parameters: Parameters,
  today: string
): TimeLimit[] => {
  const parameterNames = LIMIT_PARAMETERS[notice.regime][notice.kind] ?? {};
  const limits = Object.entries(parameterNames).map(([kind, name]): TimeLimit => {
    const unit = parameters[name]?.unit === 'day' ? 'days' : 'months';
    const duration = { [unit]: getNumberParameter(parameters, name, today) };
    return {
      kind: kind as LegalLimitKind,
      dueDate: addToDate(notice.receivedDate, duration),
      source: parameters[name]?.source,
    };
  });
  if (notice.printedDeadline) limits.push({ kind: 'printed', dueDate: notice.printedDeadline });
  return limits.sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
};

/** R133-9-2 sets this maximum along with the rectification limit; elsewhere, returns null. */
export const findMaxInstalmentCount = (
  { regime }: Notice,
  parameters: Parameters,
  today: string
): number | null =>
  LIMIT_PARAMETERS[regime].overpayment?.rectification
    ? getNumberParameter(parameters, 'agency_instalment_max_months', today)
    : null;
