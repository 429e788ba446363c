import { Platform, useWindowDimensions } from 'react-native';

// Read once, since asking makes the browser work out every style.
const browserTextScale =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : undefined;

/** How many lines the screen holds. A small phone is `short`, and any phone at twice the text size is `tight`. */
export function useScreenHeight(): 'tall' | 'short' | 'tight' {
  const { height, fontScale } = useWindowDimensions();
  const textHeight = height / (browserTextScale ?? fontScale);
  return textHeight < 500 ? 'tight' : textHeight < 760 ? 'short' : 'tall';
}
