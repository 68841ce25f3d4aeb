import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import AppText from './AppText';

interface Props {
  title: string;
  subtitle?: string;
}

const ScreenTitle = ({ title, subtitle }: Props) => (
  <View style={styles.container}>
    <AppText variant="title" role="heading">
      {title}
    </AppText>
    {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
  </View>
);

const styles = StyleSheet.create({ container: { gap: spacing.sm } });

export default ScreenTitle;
