import { getCardTheme, abbreviateName, type Profile } from '@wellmet/core';
import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../../providers/contexts';
import { colors, fontFamilies, radii, sizes } from '../../../theme';

interface AvatarProps {
  person: Pick<Profile, 'displayName'> & Partial<Pick<Profile, 'themeId' | 'photoUri'>>;
  /** A photo that is not in the account's files, from `toJpegDataUri`. Overrides `photoUri`. */
  dataUri?: string;
  size?: number;
  hasRing?: boolean;
}

/** The initials lie under the photo, so they show while it loads and if its file is missing. */
export function Avatar({ person, dataUri, size = sizes.avatar, hasRing }: AvatarProps) {
  const { photos } = useAccount();
  const photoName = person.photoUri ?? '';
  const isWrittenSinceLaunch = useStore(photos.writtenNames, (names) => names.has(photoName));
  const uri = dataUri ?? photos.getPhotoUri(photoName);
  const theme = getCardTheme(person.themeId);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        hasRing && styles.ring,
        { width: size, height: size, backgroundColor: theme.accent },
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.initials, { color: theme.base, fontSize: size * 0.36 }]}
      >
        {abbreviateName(person.displayName)}
      </Text>
      {uri ? (
        <Image
          key={String(isWrittenSinceLaunch)}
          testID="avatar-photo"
          source={{ uri }}
          recyclingKey={uri}
          // A disk cache would keep copies of deleted photos.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  ring: { borderWidth: 4, borderColor: colors.light },
  initials: { fontFamily: fontFamilies.bold },
});
