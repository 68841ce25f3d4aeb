import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isProcedurePending } from '../../domain/procedures/sortProcedures';
import { useProcedureSummaries } from '../../hooks/tracker/useProcedureSummaries';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import TextLink from '../common/TextLink';
import ProcedureRow from './ProcedureRow';

const MAX_ROW_COUNT = 3;

/** Home's most urgent procedures. */
const NextProceduresSection = () => {
  const { t } = useTranslation('tracker');
  const navigation = useNavigation();
  const summaries = useProcedureSummaries().filter(isProcedurePending).slice(0, MAX_ROW_COUNT);
  const openTracker = () => navigation.navigate('Tabs', { screen: 'Tracker' });

  return (
    <Section
      title={t('home.title')}
      accessory={
        summaries.length > 0 && <TextLink label={t('home.seeAll')} onPress={openTracker} />
      }
    >
      <RowGroup>
        {summaries.map(summary => (
          <ProcedureRow key={summary.procedure.id} summary={summary} />
        ))}
        {summaries.length === 0 && (
          <ListRow icon="calendar" title={t('home.empty')} caption={t('home.emptyHint')} />
        )}
      </RowGroup>
    </Section>
  );
};

export default NextProceduresSection;
