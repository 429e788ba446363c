import { Platform, useWindowDimensions } from 'react-native';

// Read once, since asking makes the browser work out every style.
const browserTextScale =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : undefined;

/** How many lines the screen holds. A small phone is `short`, and any phone at twice the text size is `tight`. */
export function useRoom(): 'tall' | 'short' | 'tight' {
  const { height, fontScale } = useWindowDimensions();
  const room = height / (browserTextScale ?? fontScale);
  return room < 500 ? 'tight' : room < 760 ? 'short' : 'tall';
}
