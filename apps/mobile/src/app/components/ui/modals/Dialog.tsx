import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText } from '../elements/AppText';
import { Overlay } from './Overlay';
import { OverlayPanel } from './OverlayPanel';

interface DialogProps {
  title: string;
  message?: string;
  /** An <Avatar> or <IconBadge> above the title. */
  illustration?: ReactNode;
  onClose(): void;
  /** Inputs and buttons. */
  children: ReactNode;
}

/** Shown while mounted. For a two-button question, call `useConfirm`. */
export function Dialog({ title, message, illustration, onClose, children }: DialogProps) {
  return (
    <Overlay alignment="center" onClose={onClose}>
      <OverlayPanel contentStyle={styles.content}>
        {illustration ? <View style={styles.illustration}>{illustration}</View> : null}
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" tone="muted" isCentered>
            {message}
          </AppText>
        ) : null}
        <View style={styles.controls}>{children}</View>
      </OverlayPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.xl },
  illustration: { alignItems: 'center', marginBottom: spacing.sm },
  controls: { gap: spacing.sm, marginTop: spacing.lg },
});
