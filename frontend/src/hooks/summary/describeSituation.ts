import type { TFunction } from 'i18next';

import type { ReportItem } from '../../domain/documents/report';
import { getClaimAnswer } from '../../domain/profile/claimAnswers';
import { formatAnswer } from '../../domain/profile/formatAnswer';
import { type FieldName, getField, type Profile } from '../../domain/profile/registry';
import { getActiveProfile } from '../../domain/profile/resolveAnswers';
import type { ResultRow } from '../../domain/results/resultRow';

const MAX_RECEIVED_TITLES = 4;
const OTHER_INCOME_FIELDS: FieldName[] = [
  'additionalWage',
  'additionalUnemploymentBenefit',
  'additionalPension',
  'monthlyPropertyIncome',
  'monthlyChildSupport',
];

const joinParts = (parts: (string | null | undefined | false)[], separator = ', '): string =>
  parts.filter(Boolean).join(separator);

/** Words the household's answers. The residence status stays off a page meant for others. */
export const describeSituation = (
  t: TFunction<['summary', 'common']>,
  storedProfile: Profile,
  receivedRows: ResultRow[]
): ReportItem[] => {
  const profile = getActiveProfile(storedProfile);
  const format = (name: FieldName) => formatAnswer(name, profile, {});
  const describeWork = (employmentField: FieldName, incomeField: FieldName) => {
    const amount = format(incomeField);
    return joinParts([
      format(employmentField),
      amount === null ? t('situation.unknownIncome') : t('situation.netIncome', { amount }),
    ]);
  };

  const familyStatus = getClaimAnswer('familyStatus', profile);
  const { children } = profile;
  const birthYears = children?.map(({ birthMonth }) => birthMonth.slice(0, 4)).sort();
  const sharedCount = children?.filter(({ custody }) => custody === 'shared').length;
  const rent = format('monthlyRent');
  const receivedTitles = receivedRows.map(({ benefit }) => benefit.title);
  const omittedCount = receivedTitles.length - MAX_RECEIVED_TITLES;

  const facts = {
    name: joinParts([profile.firstNames, profile.birthName], ' '),
    birthDate: format('birthDate'),
    address: joinParts([profile.addressLine, joinParts([profile.postcode, profile.city], ' ')]),
    household: joinParts([
      familyStatus.state === 'answered' && familyStatus.text,
      birthYears &&
        t('situation.children', { count: birthYears.length, years: birthYears.join(', ') }),
      sharedCount ? t('situation.sharedCustody', { count: sharedCount }) : null,
    ]),
    housing: joinParts([format('housingStatus'), rent && t('situation.rent', { amount: rent })]),
    work: describeWork('employment', 'monthlyNetIncome'),
    partner: profile.hasPartner && describeWork('partnerEmployment', 'partnerIncome'),
    otherIncome: joinParts(
      OTHER_INCOME_FIELDS.filter(name => profile[name]).map(
        name => `${getField(name).label} (${format(name)})`
      )
    ),
    received: joinParts([
      ...receivedTitles.slice(0, MAX_RECEIVED_TITLES),
      omittedCount > 0 && t('situation.otherReceived', { count: omittedCount }),
    ]),
  };
  return (Object.keys(facts) as (keyof typeof facts)[]).flatMap(key =>
    facts[key] ? { text: t(`situation.labels.${key}`), value: facts[key] } : []
  );
};
