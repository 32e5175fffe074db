import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, gap, measure, palette, raised } from '../constants/theme.js';

/**
 * A screen's frame: a readable width, and a `footer` for its main button that stays in view.
 * The content scrolls, unless it is a `list` that does so itself.
 */
export default function Page({ list, footer, scrollRef, children }) {
  const insets = useSafeAreaInsets();
  // Inside a tab, the tab bar already keeps clear of the home bar.
  const homeBar = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <View style={[styles.page, !footer && { paddingBottom: homeBar }]}>
      {list ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          tabIndex={0}
        >
          {children}
        </ScrollView>
      )}
      {footer && <Tray style={{ paddingBottom: 12 + homeBar }}>{footer}</Tray>}
    </View>
  );
}

/** The raised white panel at the bottom of a screen. */
export function Tray({ style, children }) {
  return <View style={[styles.tray, style]}>{children}</View>;
}

/** What stays above a list: its search field and filters. */
export function ListTools({ children }) {
  return <View style={styles.tools}>{children}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: measure.readable, alignSelf: 'center' },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: gap.medium, gap: gap.medium },
  tray: {
    ...raised,
    gap: gap.small,
    paddingHorizontal: gap.medium,
    paddingVertical: 12,
    backgroundColor: palette.card,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  tools: { paddingHorizontal: gap.medium, paddingTop: 12, paddingBottom: gap.tiny, gap: gap.tiny },
});
