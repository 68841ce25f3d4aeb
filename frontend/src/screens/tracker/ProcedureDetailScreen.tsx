import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import AgencyLetterSection from '../../components/agency/AgencyLetterSection';
import ClaimProcedureSteps from '../../components/claims/ClaimProcedureSteps';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ExternalLink from '../../components/common/ExternalLink';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import TextField from '../../components/common/TextField';
import TextLink from '../../components/common/TextLink';
import DeadlineSection from '../../components/tracker/DeadlineSection';
import DeleteProcedureSheet from '../../components/tracker/DeleteProcedureSheet';
import DocumentChecklist from '../../components/tracker/DocumentChecklist';
import NextDeadlineCard from '../../components/tracker/NextDeadlineCard';
import ProcedureStateSelector from '../../components/tracker/ProcedureStateSelector';
import ProcedureSteps from '../../components/tracker/ProcedureSteps';
import ProposedDeadlines from '../../components/tracker/ProposedDeadlines';
import { getChecklistKey, MAX_NOTES_LENGTH } from '../../domain/procedures/procedure';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { useClaim } from '../../stores/claimStore';
import { useRelease } from '../../stores/contentStore';
import { updateProcedure, useProcedureStore } from '../../stores/procedureStore';

const ProcedureDetailScreen = ({ navigation, route }: ScreenProps<'ProcedureDetail'>) => {
  const { procedureId } = route.params;
  const { t } = useTranslation(['tracker', 'benefits']);
  const services = useServices();
  const { benefits } = useRelease();
  const procedure = useProcedureStore(state =>
    state.procedures.find(({ id }) => id === procedureId)
  );
  const deadlines = useProcedureStore(
    useShallow(state => state.deadlines.filter(deadline => deadline.procedureId === procedureId))
  );
  const claim = useClaim(procedure?.claimId);
  const [isDeleting, setIsDeleting] = useState(false);

  const openTracker = () => navigation.popTo('Tabs', { screen: 'Tracker' });

  if (!procedure) {
    return (
      <Screen>
        <EmptyState illustration="search" title={t('missing.title')} message={t('missing.message')}>
          <Button label={t('allProcedures')} onPress={openTracker} />
        </EmptyState>
      </Screen>
    );
  }

  const { benefitCode } = procedure;
  const benefit = benefitCode === null ? undefined : benefits[benefitCode];

  return (
    <Screen
      title={procedure.title}
      headerRight={<TextLink label={t('allProcedures')} onPress={openTracker} />}
    >
      <ProcedureStateSelector
        procedure={procedure}
        hasUntickedDeadlines={deadlines.some(deadline => !deadline.done)}
      />
      {procedure.steps.length > 0 && (
        <NextDeadlineCard procedure={procedure} deadlines={deadlines} />
      )}
      {benefit && (
        <ProposedDeadlines
          procedure={procedure}
          deadlines={deadlines}
          templates={benefit.deadlines}
        />
      )}
      <AgencyLetterSection procedure={procedure} />
      {claim ? (
        <ClaimProcedureSteps claim={claim} procedure={procedure} />
      ) : (
        <ProcedureSteps procedure={procedure} />
      )}
      {benefit && benefitCode !== null && (
        <RowGroup>
          <ListRow
            icon="file-text"
            title={t('benefit.title')}
            caption={t('benefit.caption')}
            onPress={() => navigation.navigate('BenefitDetail', { code: benefitCode })}
          />
          <ExternalLink url={benefit.officialUrl} caption={t('benefits:detail.claimSite')} />
        </RowGroup>
      )}
      <DocumentChecklist
        checklistKey={getChecklistKey(procedure)}
        documents={benefit?.documents ?? procedure.documents}
      />
      <DeadlineSection procedure={procedure} deadlines={deadlines} />
      <TextField
        multiline
        label={t('notes.label')}
        hint={t('notes.hint')}
        maxLength={MAX_NOTES_LENGTH}
        style={styles.notes}
        value={procedure.notes}
        onChangeText={notes =>
          updateProcedure(services, procedureId, current => ({ ...current, notes }))
        }
      />
      <Button
        variant="danger"
        icon="trash-2"
        label={t('delete.action')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteProcedureSheet
          procedure={procedure}
          onDeleted={openTracker}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ notes: { minHeight: 120 } });

export default ProcedureDetailScreen;
