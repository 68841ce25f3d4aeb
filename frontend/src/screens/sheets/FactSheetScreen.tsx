import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import IconLine from '../../components/common/IconLine';
import Screen from '../../components/common/Screen';
import SourceList from '../../components/common/SourceList';
import MarkdownText from '../../components/sheets/MarkdownText';
import SheetActions from '../../components/sheets/SheetActions';
import SheetSection from '../../components/sheets/SheetSection';
import { renderSheetBody } from '../../domain/rules/renderSheet';
import { formatDate } from '../../domain/text/formatDate';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useRelease } from '../../stores/contentStore';

/** The short answer is whatever precedes the first `##` heading. */
const splitBody = (body: string): { summary: string; details: string } => {
  const [summary = ''] = `\n${body}`.split('\n## ', 1);
  return { summary: summary.trim(), details: body.slice(summary.length) };
};

const FactSheetScreen = ({ navigation, route }: ScreenProps<'FactSheet'>) => {
  const { t } = useTranslation('sheets');
  const release = useRelease();
  const today = useToday();
  const sheet = release.sheets[route.params.sheetId];
  const body = useMemo(
    () => sheet && splitBody(renderSheetBody(sheet.body, release, today)),
    [sheet, release, today]
  );

  if (sheet === undefined || body === undefined) {
    return (
      <Screen>
        <EmptyState illustration="search" title={t('unavailable')}>
          <Button label={t('browse')} onPress={() => navigation.replace('SheetList')} />
        </EmptyState>
      </Screen>
    );
  }

  const { title, reviewedAt, sourcesDate, relatedSheetIds, sources } = sheet;
  const provenance =
    reviewedAt === null
      ? t('sourcesDate', { date: formatDate(sourcesDate) })
      : t('reviewedAt', { date: formatDate(reviewedAt) });

  return (
    <Screen title={title}>
      <Card>
        <MarkdownText markdown={body.summary} />
        <IconLine
          isCaption
          icon={reviewedAt === null ? 'file-text' : 'check-circle'}
          iconColor="textSecondary"
          text={provenance}
        />
      </Card>
      <MarkdownText markdown={body.details} />
      <SheetActions sheet={sheet} />
      <SourceList sources={sources} />
      {relatedSheetIds.length > 0 && (
        <SheetSection title={t('related')} sheetIds={relatedSheetIds} />
      )}
    </Screen>
  );
};

export default FactSheetScreen;
