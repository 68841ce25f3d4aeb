import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Exchange } from '../../domain/assistant/topic';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

interface Props {
  exchange: Exchange;
}

const QuestionBubble = ({ exchange: { question, inputKind } }: Props) => {
  const { t } = useTranslation('assistant');
  const { colors } = useTheme();

  return (
    <View accessible style={[styles.bubble, { backgroundColor: colors.surfaceTint }]}>
      {inputKind === 'photo' && (
        <View style={styles.attachment}>
          <Icon name="camera" size={20} />
          <AppText variant="bodyStrong" style={styles.attachmentLabel}>
            {t('photo.attached')}
          </AppText>
        </View>
      )}
      {question !== '' && <AppText>{question}</AppText>}
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderBottomRightRadius: spacing.xs,
  },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  attachmentLabel: { flexShrink: 1 },
});

export default QuestionBubble;
