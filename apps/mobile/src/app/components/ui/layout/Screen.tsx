import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { getCardTheme } from '@wellmet/core';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardThemeContext, useCardTheme } from '../../../providers/contexts';
import { MAX_PINNED_FONT_SCALE, sizes, spacing } from '../../../theme';
import { MaxFontScaleContext } from '../elements/AppText';
import { GradientBackground } from './GradientBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Another person's theme, or a preview. Defaults to the user's own. */
  themeId?: string;
  /** Pass false when the content is a list or a game. It then gets the gutter and fills the height. */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, header (when `title` is set) and keyboard. */
export function Screen({
  title,
  headerLeft,
  headerRight,
  themeId,
  isScrollable = true,
  footer,
  children,
}: ScreenProps) {
  const ownTheme = useCardTheme();
  const theme = themeId === undefined ? ownTheme : getCardTheme(themeId);
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <CardThemeContext value={theme}>
      <GradientBackground theme={theme}>
        <View
          style={[
            styles.column,
            {
              paddingTop: insets.top,
              paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
            },
          ]}
        >
          {title !== undefined && (
            <ScreenHeader title={title} headerLeft={headerLeft} headerRight={headerRight} />
          )}
          {isScrollable ? (
            <KeyboardAwareScrollView
              bottomOffset={(footer ? footerHeight : 0) + spacing.xxl + spacing.lg}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              indicatorStyle="white"
              contentContainerStyle={styles.scrollContent}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={styles.fixedContent}>{children}</View>
          )}
          {footer ? (
            <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
              <View
                onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                style={styles.footer}
              >
                <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{footer}</MaxFontScaleContext>
              </View>
            </KeyboardStickyView>
          ) : null}
        </View>
      </GradientBackground>
    </CardThemeContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  scrollContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  fixedContent: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
