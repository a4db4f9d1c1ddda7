import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- native modules throw when a browser imports them */
registerRootComponent(
  Platform.OS === 'web'
    ? require('./preview/PreviewRoot').PreviewRoot
    : require('./phone/PhoneRoot').PhoneRoot,
);
