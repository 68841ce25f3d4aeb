import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Source } from '../../domain/content/commonSchema';
import { formatDate } from '../../domain/text/formatDate';
import { spacing } from '../../styles/tokens';
import AppText from './AppText';
import ExternalLink from './ExternalLink';
import RowGroup from './RowGroup';
import Section from './Section';

interface Props {
  sources: Source[];
}

const SourceList = ({ sources }: Props) => {
  const { t } = useTranslation();

  return (
    <Section title={t('sources.title')}>
      <RowGroup>
        {sources.map(({ label, url, updatedAt }, index) =>
          url === undefined ? (
            <AppText key={index} variant="caption" color="textSecondary" style={styles.citation}>
              {label}
            </AppText>
          ) : (
            <ExternalLink
              key={index}
              isSmall
              url={url}
              label={label}
              caption={updatedAt && t('sources.updatedAt', { date: formatDate(updatedAt) })}
            />
          )
        )}
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({ citation: { paddingVertical: spacing.md } });

export default SourceList;
