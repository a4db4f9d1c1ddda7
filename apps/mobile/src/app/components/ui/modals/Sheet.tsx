import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../elements/AppText';
import { Overlay } from './Overlay';
import { OverlayPanel } from './OverlayPanel';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A menu or a few options at the bottom of the window, shown while mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  return (
    <Overlay alignment="flex-end" onClose={onClose}>
      <OverlayPanel contentStyle={styles.content}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        {children}
      </OverlayPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingLeft: spacing.xs },
});
