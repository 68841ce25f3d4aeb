import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Benefit } from '../../domain/content/benefitSchema';
import { getClaimAnswer } from '../../domain/profile/claimAnswers';
import type { FieldName } from '../../domain/profile/registry';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useProfile } from '../../stores/profileStore';
import Banner from '../common/Banner';
import Icon from '../common/Icon';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import SummaryRow from '../common/SummaryRow';

interface Props {
  copyAnswers: Benefit['copyAnswers'];
  onAsk: (fields: FieldName[]) => void;
}

const CopyAnswers = ({ copyAnswers, onAsk }: Props) => {
  const { t } = useTranslation('benefits');
  const { clipboard } = useServices();
  const profile = useProfile();
  const showToast = useToast();
  const [copiedLabel, setCopiedLabel] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  const copyText = async (label: string, text: string) => {
    try {
      await clipboard.copyText(text);
      setHasFailed(false);
      setCopiedLabel(label);
      showToast(t('copy.done'));
    } catch {
      setHasFailed(true);
    }
  };

  const rows = copyAnswers.flatMap(({ label, answer: key }) => {
    const answer = getClaimAnswer(key, profile);
    if (answer.state === 'inactive') return [];
    if (answer.state === 'missing') {
      return (
        <SummaryRow
          key={label}
          label={label}
          value={null}
          onPress={() => onAsk(answer.missingFields)}
        />
      );
    }
    return (
      <SummaryRow
        key={label}
        label={label}
        value={answer.text}
        actionLabel={t('copy.action')}
        actionIcon={
          label === copiedLabel ? (
            <Icon name="check" color="success" size={16} />
          ) : (
            <Icon name="copy" size={16} />
          )
        }
        onPress={() => copyText(label, answer.text)}
      />
    );
  });

  if (rows.length === 0) return null;
  return (
    <Section title={t('copy.title')} description={t('copy.description')}>
      <RowGroup>{rows}</RowGroup>
      {hasFailed && <Banner tone="danger" message={t('copy.failed')} />}
    </Section>
  );
};

export default CopyAnswers;
