import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';

export interface TimelineStep {
  title: string;
  description?: string;
  isDone?: boolean;
  /** Controls of the step, shown under its description. */
  content?: ReactNode;
}

interface Props {
  steps: TimelineStep[];
}

const MARKER_SIZE = 28;

const Timeline = ({ steps }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View>
      {steps.map(({ title, description, isDone, content }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} style={styles.step}>
            <View style={styles.rail}>
              <View
                accessible
                role="img"
                aria-label={t(isDone ? 'timeline.doneStep' : 'timeline.step', {
                  number: index + 1,
                })}
                style={[
                  styles.marker,
                  { backgroundColor: isDone ? colors.successSurface : colors.surfaceTint },
                ]}
              >
                {isDone ? (
                  <Icon name="check" color="success" size={16} />
                ) : (
                  <AppText variant="captionStrong" color="link" maxFontSizeMultiplier={1.3}>
                    {index + 1}
                  </AppText>
                )}
              </View>
              {!isLast && <View style={[styles.line, { backgroundColor: colors.surfaceTint }]} />}
            </View>
            <View style={[styles.body, !isLast && styles.spacedBody]}>
              <AppText variant="bodyStrong">{title}</AppText>
              {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
              {content}
            </View>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2 },
  body: { flex: 1, gap: spacing.xs, paddingTop: 2 },
  spacedBody: { paddingBottom: spacing.lg },
});

export default Timeline;
