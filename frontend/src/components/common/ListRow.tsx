import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import IconDisc from './IconDisc';
import Touchable from './Touchable';

interface Props {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Right-aligned; moves under the title on a narrow screen or with large text. */
  value?: ReactNode;
  /** Shown between the title and the caption, such as an amount. */
  highlight?: ReactNode;
  /** Shown under the caption, such as a badge. */
  footer?: ReactNode;
  trailingIcon?: IconName;
  onPress?: () => void;
}

const ListRow = ({
  title,
  caption,
  icon,
  tone,
  value,
  highlight,
  footer,
  trailingIcon = 'chevron-right',
  onPress,
}: Props) => {
  const isCompact = useIsCompact();
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible onPress={onPress} style={styles.row}>
      {icon && !isCompact && <IconDisc name={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {highlight}
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
        {isCompact && value}
        {footer}
      </View>
      {!isCompact && value}
      {onPress && <Icon name={trailingIcon} color="textSecondary" size={20} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});

export default ListRow;
