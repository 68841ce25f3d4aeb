import { useTranslation } from 'react-i18next';

import BenefitList from '../../components/benefits/BenefitList';
import MaybeSection from '../../components/benefits/MaybeSection';
import RefusedBenefitList from '../../components/benefits/RefusedBenefitList';
import TotalCard from '../../components/benefits/TotalCard';
import RelatedClaimRow from '../../components/claims/RelatedClaimRow';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Collapsible from '../../components/common/Collapsible';
import EmptyState from '../../components/common/EmptyState';
import ExternalLink from '../../components/common/ExternalLink';
import IconLine from '../../components/common/IconLine';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import WhatIfRow from '../../components/followUp/WhatIfRow';
import SummaryPdfRow from '../../components/summary/SummaryPdfRow';
import { OFFICIAL_SIMULATOR_URL } from '../../constants/links';
import { listRelatedClaimTypes } from '../../domain/results/relatedClaims';
import { formatDate } from '../../domain/text/formatDate';
import { useResultSummary } from '../../hooks/benefits/useResultSummary';
import { useQuestionSheet } from '../../hooks/profile/useQuestionSheet';
import type { ScreenProps } from '../../navigation/routes';
import { useRelease } from '../../stores/contentStore';
import { useProfile } from '../../stores/profileStore';

const CLAIMABLE_GROUPS = ['monthly', 'monthlyUncounted', 'yearly', 'oneOff', 'inKind'] as const;

const ResultsScreen = ({ navigation }: ScreenProps<'Results'>) => {
  const { t } = useTranslation('benefits');
  const { rulesetDate } = useRelease();
  const profile = useProfile();
  const summary = useResultSummary();
  const { askQuestions, questionSheet } = useQuestionSheet();
  const { groups, claimableCount, totalAdjustments } = summary;

  const isEmpty =
    claimableCount + groups.maybe.length + groups.received.length + groups.unavailable.length === 0;
  const canRefine = groups.maybe.some(row => row.missingFields.length > 0);
  const scaleText = t('results.scales', { date: formatDate(rulesetDate) });

  return (
    <Screen
      title={t('results.title')}
      footer={
        canRefine && (
          <Button label={t('results.refine')} onPress={() => navigation.navigate('Refine')} />
        )
      }
    >
      {isEmpty ? (
        <EmptyState illustration="search" title={t('results.empty')} message={scaleText}>
          <Button
            label={t('results.editFile')}
            onPress={() => navigation.popTo('Tabs', { screen: 'File' })}
          />
        </EmptyState>
      ) : (
        <TotalCard summary={summary}>
          <IconLine icon="calendar" text={scaleText} />
        </TotalCard>
      )}
      {totalAdjustments.length > 0 && (
        <Banner tone="info" message={totalAdjustments.map(({ message }) => message).join('\n')} />
      )}
      {CLAIMABLE_GROUPS.filter(group => groups[group].length > 0).map(group => (
        <Section
          key={group}
          title={t(`groups.${group}`)}
          description={group === 'monthly' ? undefined : t('results.notInTotal')}
        >
          <BenefitList rows={groups[group]} />
        </Section>
      ))}
      {groups.maybe.length > 0 && <MaybeSection rows={groups.maybe} onAsk={askQuestions} />}
      {groups.unavailable.length > 0 && (
        <Section title={t('groups.unavailable')} description={t('results.notInTotal')}>
          <BenefitList rows={groups.unavailable} getCaption={row => row.reason ?? undefined} />
          <RowGroup>
            <ExternalLink url={OFFICIAL_SIMULATOR_URL} caption={t('detail.officialSimulator')} />
          </RowGroup>
        </Section>
      )}
      {groups.received.length > 0 && (
        <Collapsible isSection title={t('groups.received', { number: groups.received.length })}>
          <BenefitList rows={groups.received} />
        </Collapsible>
      )}
      {groups.notEligible.length > 0 && (
        <Collapsible
          isSection
          title={t('groups.notEligible', { number: groups.notEligible.length })}
        >
          <RefusedBenefitList rows={groups.notEligible} />
        </Collapsible>
      )}
      <Section title={t('results.tools')}>
        <RowGroup>
          {listRelatedClaimTypes(profile).map(type => (
            <RelatedClaimRow key={type} type={type} />
          ))}
          <WhatIfRow />
          <SummaryPdfRow />
        </RowGroup>
      </Section>
      <Button
        variant="secondary"
        label={t('results.editAnswers')}
        onPress={() => navigation.navigate('Questionnaire')}
      />
      <IconLine isCaption icon="info" iconColor="textSecondary" text={t('estimateNotice')} />
      {questionSheet}
    </Screen>
  );
};

export default ResultsScreen;
