import { DEFAULT_CARD_THEME } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import { LogoMark } from '../../ui/elements/LogoMark';

/** Continues the native splash screen while local data loads. */
export function LoadingScreen() {
  return (
    <View accessible aria-label="Opening Wellmet" style={styles.screen}>
      <LogoMark size={112} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: DEFAULT_CARD_THEME.base,
  },
});
