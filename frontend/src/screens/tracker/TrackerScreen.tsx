import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import TabScreen from '../../components/common/TabScreen';
import NewProcedureSheet from '../../components/tracker/NewProcedureSheet';
import ProcedureList from '../../components/tracker/ProcedureList';
import { useProcedureSummaries } from '../../hooks/tracker/useProcedureSummaries';

const TrackerScreen = () => {
  const { t } = useTranslation(['tracker', 'common']);
  const navigation = useNavigation();
  const summaries = useProcedureSummaries();
  const [isCreating, setIsCreating] = useState(false);
  const isEmpty = summaries.length === 0;

  const addButton = (
    <IconButton
      icon="plus"
      color="link"
      fill="surface"
      label={t('create.action')}
      onPress={() => setIsCreating(true)}
    />
  );

  return (
    <TabScreen title={t('common:tabs.tracker')} headerRight={addButton} isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState illustration="calendar" title={t('empty.title')} message={t('empty.message')}>
          <Button label={t('empty.action')} onPress={() => navigation.navigate('Results')} />
        </EmptyState>
      ) : (
        <ProcedureList summaries={summaries} />
      )}
      {isCreating && <NewProcedureSheet onClose={() => setIsCreating(false)} />}
    </TabScreen>
  );
};

export default TrackerScreen;
