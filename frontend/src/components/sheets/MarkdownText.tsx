import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { useTheme } from '../../styles/theme';
import { fontFamilies, spacing, typography } from '../../styles/tokens';
import AppText from '../common/AppText';

interface Props {
  markdown: string;
  /** Smaller headings, for a passage quoted inside a card. */
  isExcerpt?: boolean;
}

// An image would make the phone contact a third party; official links are listed as sources.
const parser = MarkdownIt().disable(['image', 'link', 'autolink']);

const RULES: RenderRules = {
  heading2: (node, children, _parents, markdownStyles) => (
    <Text key={node.key} role="heading" aria-level={2} style={markdownStyles.heading2}>
      {children}
    </Text>
  ),
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
  list_item: (node, children, [list]) => (
    <View key={node.key} style={styles.listItem}>
      <AppText isTabular variant="bodyStrong" color="link">
        {list?.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
      </AppText>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  ),
};

const MarkdownText = ({ markdown, isExcerpt = false }: Props) => {
  const { colors } = useTheme();
  // The font family carries the weight; Android ignores a custom family with another weight.
  const strong = { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' } as const;
  const heading = isExcerpt
    ? { ...typography.bodyStrong, marginTop: spacing.xs }
    : { ...typography.heading, marginTop: spacing.lg };

  return (
    <Markdown
      markdownit={parser}
      rules={RULES}
      style={{
        body: { color: colors.textPrimary, gap: spacing.md },
        paragraph: { marginTop: 0, marginBottom: 0 },
        heading2: heading,
        heading3: typography.bodyStrong,
        bullet_list: { gap: spacing.sm },
        ordered_list: { gap: spacing.sm },
        blockquote: { backgroundColor: colors.surfaceTint, borderColor: colors.link },
        strong,
      }}
    >
      {markdown}
    </Markdown>
  );
};

const styles = StyleSheet.create({
  listItem: { flexDirection: 'row', gap: spacing.md },
  listItemContent: { flex: 1 },
});

export default memo(MarkdownText);
