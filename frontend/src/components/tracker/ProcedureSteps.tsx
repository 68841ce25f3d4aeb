import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Procedure, ProcedureStep } from '../../domain/procedures/procedure';
import { useServices } from '../../hooks/useServices';
import { markStep } from '../../stores/procedureStore';
import { spacing } from '../../styles/tokens';
import Button from '../common/Button';
import Card from '../common/Card';
import ExternalLink from '../common/ExternalLink';
import Section from '../common/Section';
import TextLink from '../common/TextLink';
import Timeline from '../common/Timeline';

interface Props {
  procedure: Procedure;
  /** Renders the controls of an expanded step; `doneButton` is the default way to tick it. */
  renderControls?: (step: ProcedureStep, doneButton: ReactNode) => ReactNode;
}

const ProcedureSteps = ({ procedure, renderControls }: Props) => {
  const { t } = useTranslation('tracker');
  const services = useServices();
  const [areAllExpanded, setAreAllExpanded] = useState(false);
  if (procedure.steps.length === 0) return null;

  const currentStep = procedure.steps.find(step => !step.done);

  const renderContent = (step: ProcedureStep) => {
    const toggleStep = () => markStep(services, procedure.id, step.id, !step.done);
    const doneButton = step.done ? (
      <TextLink icon="rotate-ccw" label={t('steps.undo')} onPress={toggleStep} />
    ) : (
      <Button variant="secondary" icon="check" label={t('steps.done')} onPress={toggleStep} />
    );
    return (
      <View style={styles.controls}>
        {step.url !== undefined && <ExternalLink isSmall url={step.url} />}
        {renderControls ? renderControls(step, doneButton) : doneButton}
      </View>
    );
  };

  const timelineSteps = procedure.steps.map(step => ({
    title: step.title,
    isDone: step.done,
    ...((areAllExpanded || step === currentStep) && {
      description: step.description,
      content: renderContent(step),
    }),
  }));

  return (
    <Section title={t('steps.title')}>
      <Card style={styles.card}>
        <Timeline steps={timelineSteps} />
        <TextLink
          icon={areAllExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(areAllExpanded ? 'steps.showCurrent' : 'steps.showAll')}
          onPress={() => setAreAllExpanded(!areAllExpanded)}
        />
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs, gap: spacing.xs },
  controls: { gap: spacing.xs, marginTop: spacing.xs },
});

export default ProcedureSteps;
