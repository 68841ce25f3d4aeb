import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props extends PropsWithChildren {
  title: string;
  /** Styles the title as a section heading instead of a link. */
  isSection?: boolean;
}

const Collapsible = ({ title, isSection = false, children }: Props) => {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.container}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText
          variant={isSection ? 'heading' : 'captionStrong'}
          color={isSection ? 'textPrimary' : 'link'}
          style={isSection ? styles.sectionTitle : styles.linkTitle}
        >
          {title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isExpanded && children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  sectionTitle: { flex: 1 },
  linkTitle: { flexShrink: 1 },
});

export default Collapsible;
