import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';

// FlashList otherwise keeps the first visible row in view, which hides a row added above it.
const SCROLL_ANCHORING = { disabled: true };

/** A recycling list of rows. Put it in a <Screen isScrollable={false}>. */
export function RowList<Item>(listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={styles.content}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  separator: { height: spacing.sm },
});
