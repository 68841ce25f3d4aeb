import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DeadlineTemplate } from '../../domain/content/deadlineTemplateSchema';
import type { Deadline, DeadlinePlan } from '../../domain/deadlines/deadline';
import type { EventTemplate } from '../../domain/deadlines/planTemplateDeadline';
import { listProposedTemplates, type Procedure } from '../../domain/procedures/procedure';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { addDeadline, updateProcedure } from '../../stores/procedureStore';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import TextLink from '../common/TextLink';
import EventDateSheet from './EventDateSheet';

interface Props {
  procedure: Procedure;
  deadlines: Deadline[];
  templates: DeadlineTemplate[];
}

/** The benefit's deadlines that run from a date only the user knows. */
const ProposedDeadlines = ({ procedure, deadlines, templates }: Props) => {
  const { t } = useTranslation('tracker');
  const services = useServices();
  const showToast = useToast();
  const [selectedTemplate, setSelectedTemplate] = useState<EventTemplate | null>(null);

  const proposals = listProposedTemplates(procedure, deadlines, templates);
  if (proposals.length === 0) return null;

  const handleSave = (plan: DeadlinePlan) => {
    setSelectedTemplate(null);
    addDeadline(services, procedure.id, plan);
    showToast(t('deadlines.saved'));
  };

  const declineTemplate = (id: string) =>
    updateProcedure(services, procedure.id, current => ({
      ...current,
      declinedTemplateIds: [...current.declinedTemplateIds, id],
    }));

  return (
    <Section title={t('proposals.title')} description={t('proposals.description')}>
      <RowGroup>
        {proposals.map(template => (
          <View key={template.id} style={styles.proposal}>
            <AppText variant="bodyStrong">{template.label}</AppText>
            <AppText variant="caption" color="textSecondary">
              {template.eventLabel}
            </AppText>
            <View style={styles.actions}>
              <TextLink
                icon="calendar"
                label={t('proposals.add')}
                onPress={() => setSelectedTemplate(template)}
              />
              <TextLink
                icon="x"
                label={t('proposals.decline')}
                onPress={() => declineTemplate(template.id)}
              />
            </View>
          </View>
        ))}
      </RowGroup>
      {selectedTemplate && (
        <EventDateSheet
          template={selectedTemplate}
          onSave={handleSave}
          onClose={() => setSelectedTemplate(null)}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  proposal: { paddingTop: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});

export default ProposedDeadlines;
