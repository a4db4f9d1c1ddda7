import { getCardTheme } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../../theme';
import { getCategoryStyle } from './place-categories';

/** A rounded square, so that a place is never mistaken for a person's round avatar. */
export function CategoryIcon({
  category,
  size = sizes.avatar,
}: {
  category: string;
  size?: number;
}) {
  const { icon: TileIcon, themeId } = getCategoryStyle(category);
  const { base, accent } = getCardTheme(themeId);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: accent },
      ]}
    >
      <TileIcon size={size / 2} color={base} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
