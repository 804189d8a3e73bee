import { Platform } from 'react-native';

export const GUTTER = 20;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

export const RADIUS = { small: 8, large: 12 };

export const MONO = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** The font scale limit for fixed bars, which take their height from the content area. */
export const MAX_BAR_FONT_SCALE = 1.25;
