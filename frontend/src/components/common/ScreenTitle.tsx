import { StyleSheet, View } from 'react-native';

import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { spacing } from '../../styles/tokens';
import AppText from './AppText';

interface Props {
  title: string;
  subtitle?: string;
}

const ScreenTitle = ({ title, subtitle }: Props) => {
  const titleRef = useScreenReaderFocus(title);

  return (
    <View style={styles.container}>
      <View ref={titleRef} accessible role="heading">
        <AppText variant="title">{title}</AppText>
      </View>
      {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: spacing.sm } });

export default ScreenTitle;
