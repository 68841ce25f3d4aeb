import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CLAIM_TYPES } from '../../domain/claims/assessment';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Section from '../common/Section';
import TextLink from '../common/TextLink';
import Touchable from '../common/Touchable';
import { CLAIM_ICONS } from './claimIcons';

/** Home's three tiles. */
const MoneyOwedSection = () => {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const isCompact = useIsCompact();

  return (
    <Section
      title={t('title')}
      accessory={<TextLink label={t('seeAll')} onPress={() => navigation.navigate('MoneyOwed')} />}
    >
      <View style={[styles.tiles, !isCompact && styles.row]}>
        {CLAIM_TYPES.map(type => (
          <Touchable
            key={type}
            onPress={() => navigation.navigate('ClaimForm', { type })}
            style={!isCompact && styles.fill}
          >
            <Card style={[styles.tile, isCompact ? styles.row : styles.fill]}>
              <IconDisc name={CLAIM_ICONS[type]} />
              <AppText variant="captionStrong" isCentered={!isCompact} style={styles.label}>
                {t(`types.${type}.title`)}
              </AppText>
            </Card>
          </Touchable>
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  tile: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});

export default MoneyOwedSection;
