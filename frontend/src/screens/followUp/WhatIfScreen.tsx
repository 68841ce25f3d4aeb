import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Collapsible from '../../components/common/Collapsible';
import IconLine from '../../components/common/IconLine';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SummaryRow from '../../components/common/SummaryRow';
import TextLink from '../../components/common/TextLink';
import BudgetComparison from '../../components/followUp/BudgetComparison';
import GainCard from '../../components/followUp/GainCard';
import HypothesisSheet from '../../components/followUp/HypothesisSheet';
import LiveAmountField from '../../components/followUp/LiveAmountField';
import WageCurveSection from '../../components/followUp/WageCurveSection';
import { formatAnswer } from '../../domain/profile/formatAnswer';
import { getQuestion } from '../../domain/profile/questions';
import type { FieldName } from '../../domain/profile/registry';
import { createAnswerResolver } from '../../domain/profile/resolveAnswers';
import { useWhatIf } from '../../hooks/followUp/useWhatIf';
import { useRelease } from '../../stores/contentStore';

const EDITABLE_FIELDS: FieldName[] = [
  'housingStatus',
  'isSharedHousing',
  'monthlyRent',
  'postcode',
  'hasPartner',
  'partnerEmployment',
  'partnerIncome',
  'children',
  'employment',
];

const WhatIfScreen = () => {
  const { t } = useTranslation('followUp');
  const { benefits } = useRelease();
  const whatIf = useWhatIf();
  const { household, before, after, isChanged, wageEffect } = whatIf;
  const [askedFields, setAskedFields] = useState<FieldName[]>([]);

  // The wage field already edits the main income of a person who works.
  const editableFields: FieldName[] =
    wageEffect === 'changes_wage' ? EDITABLE_FIELDS : [...EDITABLE_FIELDS, 'monthlyNetIncome'];

  return (
    <Screen
      title={t('whatIf.title')}
      subtitle={t('whatIf.subtitle')}
      headerRight={
        isChanged && (
          <TextLink icon="rotate-ccw" label={t('whatIf.reset')} onPress={whatIf.resetHypothesis} />
        )
      }
    >
      <LiveAmountField
        label={t('whatIf.wage')}
        hint={t(`whatIf.wageHints.${wageEffect}`)}
        value={whatIf.wageText}
        onChangeText={whatIf.setWageText}
      />
      <Collapsible title={t('whatIf.otherChanges')}>
        <RowGroup>
          {editableFields.filter(createAnswerResolver(household).isApplicable).map(name => (
            <SummaryRow
              key={name}
              label={getQuestion(name, household).label}
              value={formatAnswer(name, household, benefits)}
              onPress={() => setAskedFields([name])}
            />
          ))}
        </RowGroup>
      </Collapsible>
      <GainCard before={before} after={after} isChanged={isChanged} onAsk={setAskedFields} />
      <WageCurveSection
        curve={whatIf.curve}
        current={whatIf.current}
        target={whatIf.target}
        onAsk={setAskedFields}
      />
      <BudgetComparison before={before} after={after} onAsk={setAskedFields} />
      <IconLine isCaption icon="info" iconColor="textSecondary" text={t('whatIf.notice')} />
      {askedFields.length > 0 && (
        <HypothesisSheet
          fields={askedFields}
          profile={household}
          onAnswer={whatIf.addAnswers}
          onChangeFields={setAskedFields}
        />
      )}
    </Screen>
  );
};

export default WhatIfScreen;
