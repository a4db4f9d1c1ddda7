import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE, sizes, spacing } from '../../../theme';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../elements/AppText';

const AVERAGE_TITLE_CHARACTER_WIDTH = 14;
/** The gutter, one button and its gap. */
const SIDE_WIDTH = spacing.lg + sizes.touchTarget + spacing.sm;

export interface ScreenHeaderProps {
  title: string;
  /** Defaults to the back button; null leaves the slot empty. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
}

export function ScreenHeader({
  title,
  headerLeft = <BackButton />,
  headerRight,
}: ScreenHeaderProps) {
  const availableWidth = useWindowDimensions().width - 2 * SIDE_WIDTH;
  const isTitleLong = title.length * AVERAGE_TITLE_CHARACTER_WIDTH > availableWidth;
  return (
    <View style={styles.header}>
      <View style={styles.slot}>{headerLeft}</View>
      <AppText
        role={title ? 'heading' : undefined}
        variant={isTitleLong ? 'subheading' : 'title'}
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.slot}>{headerRight}</View>
    </View>
  );
}

function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  slot: {
    flexDirection: 'row',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
});
