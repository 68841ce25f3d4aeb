import { useTranslation } from 'react-i18next';

import { getCurrentValue } from '../../domain/claims/claimParameters';
import type { ValueField } from '../../domain/claims/InputReader';
import { useClaimContext } from '../../hooks/claims/useClaimContext';
import AmountField from '../common/AmountField';
import ChoiceCard from '../common/ChoiceCard';
import ChoiceField from '../common/ChoiceField';
import DateField from '../common/DateField';
import TextField from '../common/TextField';

interface Props {
  field: ValueField;
  value: unknown;
  error?: string;
  onChange: (value: string | boolean) => void;
}

const ClaimValueField = ({ field, value, error, onChange }: Props) => {
  const { t } = useTranslation(['claims', 'common']);
  const settlementMonths = getCurrentValue(
    useClaimContext(),
    'deposit_provision_settlement_months'
  );
  const label = t(`fields.${field.name}.label`, { settlementMonths });
  const fieldProps = {
    label: field.isOptional ? t('form.optional', { label }) : label,
    hint: t(`fields.${field.name}.hint`) || undefined,
    error,
  };
  const textProps = { ...fieldProps, value: String(value ?? ''), onChangeText: onChange };

  switch (field.kind) {
    case 'amount':
      return <AmountField {...textProps} />;
    case 'percent':
      return <AmountField {...textProps} suffix="%" />;
    case 'count':
      return <TextField {...textProps} inputMode="numeric" />;
    case 'date':
      return <DateField {...textProps} />;
    case 'flag':
      return (
        <ChoiceCard
          role="checkbox"
          label={label}
          isSelected={value === true}
          onPress={() => onChange(value !== true)}
        />
      );
    case 'boolean':
      return (
        <ChoiceField
          {...fieldProps}
          options={[
            { value: true, label: t('common:yes') },
            { value: false, label: t('common:no') },
          ]}
          value={typeof value === 'boolean' ? value : null}
          onChange={onChange}
        />
      );
    case 'choice':
      return (
        <ChoiceField<string>
          {...fieldProps}
          options={(field.options ?? []).map(option => ({
            value: option,
            label: t(`options.${option}`),
          }))}
          value={textProps.value}
          onChange={onChange}
        />
      );
  }
};

export default ClaimValueField;
