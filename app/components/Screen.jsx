import { NavigationContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, space } from '../theme';
import { Header } from './Header';
import { Pinned } from './Text';

/** The margins and greatest width of a screen's content. A list gives it to its content container. */
export const pageStyle = (wide) => [styles.page, wide && styles.widePage];

/** Pull to refresh, spinning until the promise from `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...props }) {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setRefreshing(false);
  }
  return (
    <RefreshControl
      {...props}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}

/**
 * The frame of every screen: header, banner, spaced and scrolling content, and a footer that stays
 * above the keyboard.
 * - Without a `title` it is a tab's body, and leaves the header and safe areas to the navigator.
 * - Back shows when there is somewhere to go. `onBack` replaces it, and `onBack={null}` hides it.
 * - `wide` makes room for Columns. `scroll={false}` is for a screen that brings its own list.
 */
export function Screen({
  title,
  subtitle,
  actions,
  onBack,
  banner,
  footer,
  wide,
  scroll = true,
  onRefresh,
  children,
}) {
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  const goBack = navigation?.canGoBack() ? () => navigation.goBack() : null;
  const page = pageStyle(wide);
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = title ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Boolean(title)}
      style={[styles.screen, title && safeArea]}
    >
      {title ? (
        <View style={[page, styles.top]}>
          <Pinned>
            <Header
              title={title}
              subtitle={subtitle}
              actions={actions}
              onBack={onBack === undefined ? goBack : onBack}
            />
            {banner}
          </Pinned>
        </View>
      ) : null}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={[
            page,
            styles.content,
            { paddingBottom: space.xl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[pageStyle(), styles.footer, { paddingBottom: space.md + bottomInset }]}>
          <Pinned>{footer}</Pinned>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  page: {
    width: '100%',
    maxWidth: layout.narrowWidth,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  widePage: { maxWidth: layout.wideWidth },
  top: { gap: space.md, paddingBottom: space.md },
  content: { flexGrow: 1, gap: space.md },
  fill: { flex: 1 },
  footer: { gap: space.sm, paddingTop: space.md },
});
