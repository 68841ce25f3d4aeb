import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppLock } from '../../hooks/lock/useAppLock';
import { useTheme } from '../../styles/theme';
import LockScreen from './LockScreen';

/** Hides `children` without unmounting them, so that navigation and typed text survive. */
const LockGate = ({ children }: PropsWithChildren) => {
  const { colors } = useTheme();
  const { status, hasFailed, unlock } = useAppLock();
  const isHidden = status !== 'open';

  return (
    <>
      {/* A flattened view would be created on locking, which moves every native child. */}
      <View collapsable={false} aria-hidden={isHidden} style={styles.content}>
        {children}
      </View>
      {isHidden && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          {status === 'locked' && <LockScreen hasFailed={hasFailed} onUnlock={unlock} />}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({ content: { flex: 1 } });

export default LockGate;
