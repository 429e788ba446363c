import { Linking } from 'react-native';

/** Opens a page, a mail or a call in the app that the device has for it. False when it has none. */
export const openLink = (url: string): Promise<boolean> =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );
