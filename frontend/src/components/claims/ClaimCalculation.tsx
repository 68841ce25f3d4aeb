import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClaimAssessment } from '../../domain/claims/assessment';
import { formatCents } from '../../domain/claims/cents';
import { useClaimMessages } from '../../hooks/claims/useClaimMessages';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import ValueRow from '../common/ValueRow';

interface Props {
  assessment: ClaimAssessment;
}

const ClaimCalculation = ({ assessment: { lines, amountCents } }: Props) => {
  const { t } = useTranslation('claims');
  const translate = useClaimMessages();
  if (lines.length === 0) return null;

  return (
    <Section title={t('result.calculation')}>
      <RowGroup>
        {lines.map(({ label, detail, cents }, index) => (
          <ListRow
            key={index}
            title={translate(label)}
            caption={detail && translate(detail)}
            value={<AppText isTabular>{formatCents(cents)}</AppText>}
          />
        ))}
        <View style={styles.total}>
          <ValueRow isTotal label={t('result.total')} value={formatCents(amountCents)} />
        </View>
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({ total: { paddingVertical: spacing.sm } });

export default ClaimCalculation;
