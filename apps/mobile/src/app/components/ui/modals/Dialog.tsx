import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../../hooks/use-is-text-large';
import { spacing } from '../../../theme';
import { CenteredHeading, type CenteredHeadingProps } from '../elements/CenteredHeading';
import { Overlay } from './Overlay';
import { OverlayPanel } from './OverlayPanel';

interface DialogProps extends CenteredHeadingProps {
  /** An <Avatar> or <IconBadge> above the title. */
  illustration?: ReactNode;
  onClose(): void;
  /** Inputs and buttons. */
  children: ReactNode;
}

/** Shown while mounted. For a two-button question, call `useConfirm`. */
export function Dialog({ title, message, illustration, onClose, children }: DialogProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Overlay alignment="center" onClose={onClose}>
      <OverlayPanel contentStyle={[styles.content, isTextLarge && styles.largeTextContent]}>
        {illustration && !isTextLarge ? (
          <View style={styles.illustration}>{illustration}</View>
        ) : null}
        <CenteredHeading title={title} message={message} />
        <View style={styles.controls}>{children}</View>
      </OverlayPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.xl },
  largeTextContent: { padding: spacing.lg },
  illustration: { alignItems: 'center', marginBottom: spacing.sm },
  controls: { gap: spacing.sm, marginTop: spacing.lg },
});
