import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/tokens';
import AppText from './AppText';
import Banner from './Banner';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  url: string;
  /** Defaults to « Ouvrir <domain> ». */
  label?: string;
  caption?: string;
  isSmall?: boolean;
}

const getDomain = (url: string): string => new URL(url).hostname.replace(/^wwwd?\./, '');

const ExternalLink = ({ url, label, caption, isSmall = false }: Props) => {
  const { t } = useTranslation();
  const { links } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const openUrl = () => {
    setHasFailed(false);
    links.openUrl(url).catch(() => setHasFailed(true));
  };

  return (
    <View>
      <Touchable role="link" onPress={openUrl} style={styles.link}>
        <View style={styles.text}>
          <AppText variant={isSmall ? 'captionStrong' : 'bodyStrong'} color="link">
            {label ?? t('links.open', { domain: getDomain(url) })}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
        </View>
        <Icon name="external-link" size={isSmall ? 16 : 20} />
      </Touchable>
      {hasFailed && <Banner tone="danger" message={t('links.failed', { url })} />}
    </View>
  );
};

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});

export default ExternalLink;
