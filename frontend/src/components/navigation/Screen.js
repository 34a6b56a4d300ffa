import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../styles/theme.js';
import { SIZE, SPACE } from '../../styles/tokens.js';
import { ContentScrollView } from '../ui/ContentScrollView.js';

const COLUMN_STYLE = { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' };

/** For the `contentContainerStyle` of a list in a Screen that has `scroll={false}`. */
export const CONTENT_STYLE = { ...COLUMN_STYLE, flexGrow: 1, padding: SPACE.lg, gap: SPACE.md };

/**
 * The frame of every screen: `header`, scrolling content, then a `footer` or `tabBar` that stays
 * above the keyboard and the home bar. `plain` gives a reading screen the card colour.
 */
export function Screen({ header, footer, tabBar, plain, scroll = true, scrollRef, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { y: appTop } = useSafeAreaFrame();
  return (
    // The keyboard covers the home bar, so that inset is not needed while it is up.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={appTop - bottom}
      style={[styles.screen, plain && styles.plain]}
    >
      {header}
      {scroll ? (
        <ContentScrollView ref={scrollRef} contentContainerStyle={CONTENT_STYLE}>
          {children}
        </ContentScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <View style={[(footer || tabBar) && styles.bottomBar, { paddingBottom: bottom }]}>
        {footer && <View style={styles.footer}>{footer}</View>}
        {tabBar && <View style={COLUMN_STYLE}>{tabBar}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  plain: { backgroundColor: colors.card },
  fill: { flex: 1 },
  bottomBar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  footer: {
    ...COLUMN_STYLE,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
  },
}));
