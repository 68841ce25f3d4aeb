import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CLAIM_ICONS } from '../../components/claims/claimIcons';
import ClaimSummaryRow from '../../components/claims/ClaimSummaryRow';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import { getParisDate } from '../../domain/calendar';
import { CLAIM_TYPES } from '../../domain/claims/assessment';
import { type Claim, getDebtorName } from '../../domain/claims/claim';
import { formatDate } from '../../domain/text/formatDate';
import type { ScreenProps } from '../../navigation/routes';
import { useClaimStore } from '../../stores/claimStore';
import { spacing } from '../../styles/tokens';

const MoneyOwedScreen = ({ navigation }: ScreenProps<'MoneyOwed'>) => {
  const { t } = useTranslation('claims');
  const claims = useClaimStore(state => state.claims);

  const describeClaim = (claim: Claim): string =>
    getDebtorName(claim) ||
    t('saved.caption', { date: formatDate(getParisDate(DateTime.fromISO(claim.createdAt))) });

  const openClaim = ({ id, type }: Claim, isDue: boolean) =>
    isDue
      ? navigation.navigate('ClaimLetter', { claimId: id, kind: 'formal_notice' })
      : navigation.navigate('ClaimForm', { type, claimId: id });

  return (
    <Screen title={t('title')} subtitle={t('intro')}>
      <View style={styles.cards}>
        {CLAIM_TYPES.map(type => (
          <RowGroup key={type}>
            <ListRow
              icon={CLAIM_ICONS[type]}
              title={t(`types.${type}.question`)}
              caption={t(`types.${type}.scope`)}
              onPress={() => navigation.navigate('ClaimForm', { type })}
            />
          </RowGroup>
        ))}
      </View>
      {claims.length > 0 && (
        <Section title={t('savedClaims')}>
          <RowGroup>
            {claims.map(claim => (
              <ClaimSummaryRow
                key={claim.id}
                claim={claim}
                title={t(`types.${claim.type}.title`)}
                caption={describeClaim(claim)}
                onPress={isDue => openClaim(claim, isDue)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ cards: { gap: spacing.md } });

export default MoneyOwedScreen;
