import { useTranslation } from 'react-i18next';

import ReplyRows from '../../components/agency/ReplyRows';
import AppText from '../../components/common/AppText';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import IconLine from '../../components/common/IconLine';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import SourceList from '../../components/common/SourceList';
import DueBadge from '../../components/tracker/DueBadge';
import type { ReplyKind } from '../../domain/agency/notice';
import { listTimeLimits } from '../../domain/agency/timeLimits';
import { formatDate } from '../../domain/text/formatDate';
import { useTrackNotice } from '../../hooks/agency/useTrackNotice';
import { useToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useRelease } from '../../stores/contentStore';

const AgencyDeadlinesScreen = ({ navigation, route }: ScreenProps<'AgencyDeadlines'>) => {
  const { notice } = route.params;
  const { t } = useTranslation('agency');
  const today = useToday();
  const showToast = useToast();
  const trackNotice = useTrackNotice(notice);
  const limits = listTimeLimits(notice, useRelease().parameters, today);
  const notes = Object.entries(t('deadlines.notes', { returnObjects: true }))
    .filter(([key]) => key === notice.regime || key === notice.kind)
    .map(([, text]) => text);

  const openLetter = (kind: ReplyKind) => {
    navigation.navigate('AgencyLetter', { ...trackNotice(), kind });
    showToast(t('deadlines.tracked'));
  };
  const openProcedure = () =>
    navigation.navigate('ProcedureDetail', { procedureId: trackNotice().procedureId });

  return (
    <Screen
      title={t('deadlines.title')}
      subtitle={t('deadlines.subtitle', {
        name: t(`regimes.${notice.regime}`),
        date: formatDate(notice.receivedDate),
      })}
    >
      <RowGroup>
        {limits.map(({ kind, dueDate }) => (
          <ListRow
            key={kind}
            icon="calendar"
            title={t(`limits.${kind}.label`)}
            highlight={
              <AppText variant="heading" color="link">
                {t('deadlines.until', { date: formatDate(dueDate) })}
              </AppText>
            }
            caption={t(`limits.${kind}.description`)}
            footer={<DueBadge dueDate={dueDate} />}
          />
        ))}
      </RowGroup>
      {limits.some(({ dueDate }) => dueDate < today) && (
        <Banner
          tone="warning"
          title={t('deadlines.expiredTitle')}
          message={t('deadlines.expired')}
        />
      )}
      <Section title={t('deadlines.choice')}>
        <ReplyRows notice={notice} onSelect={openLetter} />
        <Button
          variant="secondary"
          icon="bell"
          label={t('deadlines.trackOnly')}
          onPress={openProcedure}
        />
      </Section>
      <IconLine isCaption icon="info" text={[t('deadlines.notice'), ...notes].join('\n')} />
      <SourceList sources={limits.flatMap(({ source }) => source ?? [])} />
    </Screen>
  );
};

export default AgencyDeadlinesScreen;
