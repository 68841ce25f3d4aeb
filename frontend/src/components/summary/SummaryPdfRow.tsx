import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { renderReportHtml } from '../../domain/documents/report';
import { useResultSummary } from '../../hooks/benefits/useResultSummary';
import { buildSummaryReport } from '../../hooks/summary/buildSummaryReport';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useRelease } from '../../stores/contentStore';
import { useProcedureStore } from '../../stores/procedureStore';
import { useProfile } from '../../stores/profileStore';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import Banner from '../common/Banner';
import ListRow from '../common/ListRow';

const SummaryPdfRow = () => {
  const { t } = useTranslation(['summary', 'common']);
  const { colors } = useTheme();
  const { documents } = useServices();
  const profile = useProfile();
  const results = useResultSummary();
  const { rulesetDate } = useRelease();
  const today = useToday();
  const { pendingName, failure, runRequest } = useRequest<'export'>();

  const exportSummary = () =>
    runRequest('export', () => {
      const tracker = useProcedureStore.getState();
      const report = buildSummaryReport(t, { profile, results, tracker, rulesetDate, today });
      return documents.shareHtmlAsPdf(renderReportHtml(report, 'compact'), `resume_${today}.pdf`);
    });

  return (
    <View>
      <ListRow
        icon="file-text"
        title={t('row.title')}
        caption={t('row.caption')}
        trailingIcon="share"
        value={
          pendingName && <ActivityIndicator aria-label={t('common:loading')} color={colors.link} />
        }
        onPress={exportSummary}
      />
      {failure && (
        <View style={styles.failure}>
          <Banner
            tone="danger"
            message={t('exportFailed')}
            action={{ label: t('common:actions.retry'), onPress: exportSummary }}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ failure: { marginBottom: spacing.md } });

export default SummaryPdfRow;
