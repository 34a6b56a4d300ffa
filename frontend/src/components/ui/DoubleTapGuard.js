import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Wraps controls that replace a tapped one, so that the second tap of a double tap misses them. */
export function DoubleTapGuard({ children }) {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={isBlocking && styles.blocking}>{children}</View>;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'none' } });
