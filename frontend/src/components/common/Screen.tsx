import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/tokens';
import IconButton from './IconButton';
import ScreenFrame, { columnStyle, type ScreenFrameProps } from './ScreenFrame';
import ScreenTitle from './ScreenTitle';

interface Props extends ScreenFrameProps {
  title?: string;
  subtitle?: string;
  /** Shows a cross instead of the back arrow. */
  isModal?: boolean;
  headerRight?: ReactNode;
}

/** A screen of the stack: a back button, then the title and `children`, a section gap apart. */
const Screen = ({
  title,
  subtitle,
  isModal = false,
  headerRight,
  children,
  ...frameProps
}: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  const header = (
    <View style={[columnStyle, styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton
        icon={isModal ? 'x' : 'arrow-left'}
        label={t(isModal ? 'actions.close' : 'actions.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.headerRight}>{headerRight}</View>
    </View>
  );

  return (
    <ScreenFrame header={header} {...frameProps}>
      {title !== undefined && <ScreenTitle title={title} subtitle={subtitle} />}
      {children}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  headerRight: { flexShrink: 1, paddingRight: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
});

export default Screen;
