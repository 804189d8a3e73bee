import { useWindowDimensions } from 'react-native';

const MAX_NORMAL_FONT_SCALE = 1.25;

/** Whether the font scale is so large that horizontal layouts should stack. */
export default function useLargeText() {
  return useWindowDimensions().fontScale > MAX_NORMAL_FONT_SCALE;
}
