import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listBenefitOptions } from '../../domain/results/benefitOptions';
import { useResultSummary } from '../../hooks/benefits/useResultSummary';
import { spacing } from '../../styles/tokens';
import Collapsible from '../common/Collapsible';
import type { FieldProps } from '../common/Field';
import MultiChoiceField from '../common/MultiChoiceField';

interface Props extends FieldProps {
  values: string[];
  onChange: (values: string[]) => void;
}

const ReceivedBenefitsField = (props: Props) => {
  const { t } = useTranslation('profile');
  const { likely, others } = listBenefitOptions(useResultSummary());
  // A benefit that was already ticked is never hidden in the collapsed list.
  const [initialValues] = useState(props.values);
  const tickedOthers = others.filter(option => initialValues.includes(option.value));
  const collapsedOptions = others
    .filter(option => !tickedOthers.includes(option))
    .sort((first, second) => first.label.localeCompare(second.label, 'fr'));

  return (
    <View style={styles.container}>
      <MultiChoiceField {...props} options={[...likely, ...tickedOthers]} />
      <Collapsible title={t('otherBenefits')}>
        <MultiChoiceField
          isLabelHidden
          label={t('otherBenefits')}
          options={collapsedOptions}
          values={props.values}
          onChange={props.onChange}
        />
      </Collapsible>
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: spacing.sm } });

export default ReceivedBenefitsField;
