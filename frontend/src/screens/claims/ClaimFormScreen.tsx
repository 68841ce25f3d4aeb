import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ClaimFields from '../../components/claims/ClaimFields';
import ClaimFormActions from '../../components/claims/ClaimFormActions';
import ClaimResult from '../../components/claims/ClaimResult';
import AdviceCard from '../../components/common/AdviceCard';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import type { ClaimAssessment } from '../../domain/claims/assessment';
import { findInvalidField, type RawInputs } from '../../domain/claims/InputReader';
import { useClaimForm } from '../../hooks/claims/useClaimForm';
import { useScrollToTarget } from '../../hooks/useScrollToTarget';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { useClaim } from '../../stores/claimStore';
import { spacing } from '../../styles/tokens';

const ClaimFormScreen = ({ navigation, route }: ScreenProps<'ClaimForm'>) => {
  const { type, claimId } = route.params;
  const { t } = useTranslation('claims');
  const showToast = useToast();
  const claim = useClaim(claimId);
  const form = useClaimForm(type, claim);
  const { scrollRef, contentRef, targetRef, requestCount, scrollToTarget } = useScrollToTarget();
  const [shownPart, setShownPart] = useState<'errors' | 'result' | null>(claim ? 'result' : null);

  const assessment = shownPart === 'result' ? form.assessment : null;
  const firstInvalidField = shownPart === 'errors' ? findInvalidField(form.fields) : null;

  const handleCalculate = () => {
    setShownPart(form.assessment ? 'result' : 'errors');
    scrollToTarget();
  };

  const handleChange = (inputs: RawInputs) => {
    // Once every error is corrected, a question that appears later starts without one.
    if (shownPart === 'errors' && form.assessment) setShownPart(null);
    form.changeInputs(inputs);
  };

  const handleDiscard = () => {
    setShownPart(claim ? 'result' : null);
    form.discardDraft();
  };

  const handleSave = (result: ClaimAssessment) => {
    const savedId = form.saveClaim(result);
    navigation.setParams({ claimId: savedId });
    if (result.status === 'due') {
      navigation.navigate('ClaimLetter', { claimId: savedId, kind: 'formal_notice' });
    } else {
      showToast(t('saved.done'));
    }
  };

  const renderFooter = () => {
    if (!assessment) return <Button label={t('form.calculate')} onPress={handleCalculate} />;
    if (assessment.status === 'due') {
      return <Button label={t('form.prepareLetter')} onPress={() => handleSave(assessment)} />;
    }
    const isWorthSaving = form.hasDraft && (claim || assessment.status === 'not_yet_due');
    return (
      isWorthSaving && <Button label={t('form.save')} onPress={() => handleSave(assessment)} />
    );
  };

  return (
    <Screen title={t(`types.${type}.title`)} footer={renderFooter()} scrollRef={scrollRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <AdviceCard
          title={t('form.whereToLook')}
          icon="search"
          text={t(`types.${type}.whereToLook`)}
        />
        <ClaimFields
          fields={form.fields}
          inputs={form.inputs}
          onChange={handleChange}
          firstInvalidField={firstInvalidField}
          targetRef={targetRef}
          submitCount={requestCount}
        />
        {assessment && (
          <View ref={targetRef} collapsable={false}>
            <ClaimResult type={type} assessment={assessment} />
          </View>
        )}
        <ClaimFormActions claim={claim} hasDraft={form.hasDraft} onDiscardDraft={handleDiscard} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: spacing.xl } });

export default ClaimFormScreen;
