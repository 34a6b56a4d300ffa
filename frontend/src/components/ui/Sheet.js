import { use, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../styles/theme.js';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens.js';
import { Column } from './Column.js';
import { ContentScrollView } from './ContentScrollView.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';
import { ScreenFocusContext } from './ScreenFocusContext.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A bottom sheet, open while mounted. Its content scrolls above a fixed `footer`. For a second step,
 * change its content: iOS cannot present one sheet while another is open or closing.
 */
export function Sheet({ title, onClose, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // KeyboardAvoidingView does not see a keyboard that opened before it mounted.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // A Modal is drawn above every screen, including one that a paywall or a notification pushes.
  if (!use(ScreenFocusContext)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { paddingTop: insets.top + SPACE.xxl }]}
      >
        <Touchable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + SPACE.lg }]}>
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ContentScrollView contentContainerStyle={styles.content}>{children}</ContentScrollView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZE.column,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.card,
  },
  header: { padding: SPACE.sm, paddingLeft: SPACE.lg },
  title: { flex: 1, minWidth: 0 },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs, gap: SPACE.md },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
}));
