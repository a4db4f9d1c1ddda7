import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { useIsTextLarge } from '../../../hooks/use-is-text-large';
import { colors, radii, sizes, spacing } from '../../../theme';
import { PressableScale } from '../buttons/PressableScale';
import { AppText } from './AppText';
import type { Icon } from './icon';
import { IconBadge } from './IconBadge';
import { IsInRowGroupContext } from './RowGroup';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'accessibilityHint' | 'aria-label' | 'aria-checked' | 'disabled' | 'onLongPress'
> {
  title: string;
  subtitle?: string;
  /** Hidden at large text sizes. */
  icon?: Icon;
  /** Replaces `icon`: an <Avatar>, for example. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  /** Truncates the title and the subtitle. They wrap by default. Doubled at large text sizes. */
  maxLineCount?: number;
  isDestructive?: boolean;
  onPress?(): void;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  hasChevron,
  maxLineCount,
  isDestructive,
  onPress,
  children,
  ...pressableProps
}: ListRowProps) {
  const isInGroup = useContext(IsInRowGroupContext);
  const isTextLarge = useIsTextLarge();
  const lineCount = maxLineCount && isTextLarge ? 2 * maxLineCount : maxLineCount;
  const style = [styles.row, !isInGroup && styles.standalone];
  const tone = isDestructive ? 'error' : 'default';
  const content = (
    <>
      {leading ?? (icon && !isTextLarge && <IconBadge icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={tone} numberOfLines={lineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" tone="muted" numberOfLines={lineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <ChevronRight size={sizes.icon} color={colors.textMuted} />}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <PressableScale {...pressableProps} onPress={onPress} style={style}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  standalone: {
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
});
