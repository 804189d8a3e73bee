import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useTheme } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme/metrics.js';
import PullToRefresh from './PullToRefresh.jsx';

/** The frame of every screen. `footer` stays in view while the rest scrolls. */
export default function Screen({
  children,
  footer,
  floating,
  onRefresh,
  scroll = true,
  headerless = false,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [scrolled, setScrolled] = useState(false);
  const headerBorder = {
    borderColor: scrolled ? colors.border : colors.background,
  };
  const safeArea = {
    paddingTop: headerless ? insets.top : 0,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      style={[styles.fill, { backgroundColor: colors.background }, safeArea]}
    >
      <View style={[styles.body, headerBorder]}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            scrollEventThrottle={64}
            onScroll={event =>
              setScrolled(event.nativeEvent.contentOffset.y > 0)
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              floating && styles.clearOfFloating,
            ]}
            refreshControl={
              onRefresh && <PullToRefresh onRefresh={onRefresh} />
            }
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {floating && <View style={styles.floating}>{floating}</View>}
      </View>
      {footer && (
        <View style={[styles.footer, { borderColor: colors.border }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
  content: { flexGrow: 1, gap: 16, padding: GUTTER, paddingTop: 8 },
  clearOfFloating: { paddingBottom: 96 },
  floating: { position: 'absolute', right: GUTTER, bottom: GUTTER },
  footer: {
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
