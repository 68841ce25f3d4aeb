import { useTranslation } from 'react-i18next';

import BenefitExplanation from '../../components/benefits/BenefitExplanation';
import BenefitOutcome from '../../components/benefits/BenefitOutcome';
import ClaimGuide from '../../components/benefits/ClaimGuide';
import StatusBadge from '../../components/benefits/StatusBadge';
import AppText from '../../components/common/AppText';
import EmptyState from '../../components/common/EmptyState';
import ExternalLink from '../../components/common/ExternalLink';
import IconLine from '../../components/common/IconLine';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SourceList from '../../components/common/SourceList';
import PaymentCheckRow from '../../components/followUp/PaymentCheckRow';
import SheetLink from '../../components/sheets/SheetLink';
import StartProcedureButton from '../../components/tracker/StartProcedureButton';
import { useResultSummary } from '../../hooks/benefits/useResultSummary';
import { useQuestionSheet } from '../../hooks/profile/useQuestionSheet';
import type { ScreenProps } from '../../navigation/routes';

const BenefitDetailScreen = ({ route }: ScreenProps<'BenefitDetail'>) => {
  const { t } = useTranslation('benefits');
  const row = useResultSummary().rows.find(({ code }) => code === route.params.code);
  const { askQuestions, questionSheet } = useQuestionSheet();

  if (row === undefined) {
    return (
      <Screen>
        <EmptyState illustration="search" title={t('detail.withdrawn')} />
      </Screen>
    );
  }

  const { title, payer, summary, officialUrl, sheetId, sources } = row.benefit;
  const isClaimable = !row.isReceived && row.status !== 'not_eligible';

  return (
    <Screen
      title={title}
      subtitle={payer}
      headerRight={<StatusBadge row={row} />}
      footer={isClaimable && <StartProcedureButton benefitCode={row.code} benefit={row.benefit} />}
    >
      <BenefitOutcome row={row} onAsk={askQuestions} />
      <AppText>{summary}</AppText>
      {row.isReceived && <PaymentCheckRow row={row} />}
      <BenefitExplanation code={row.code} onAsk={askQuestions} />
      {isClaimable && <ClaimGuide row={row} onAsk={askQuestions} />}
      <RowGroup>
        <ExternalLink
          url={officialUrl}
          caption={t(isClaimable ? 'detail.claimSite' : 'detail.officialSite')}
        />
        {sheetId !== undefined && <SheetLink sheetId={sheetId} />}
      </RowGroup>
      <SourceList sources={sources} />
      <IconLine isCaption icon="info" iconColor="textSecondary" text={t('estimateNotice')} />
      {questionSheet}
    </Screen>
  );
};

export default BenefitDetailScreen;
