import { useWindowDimensions } from 'react-native';

export const space = { xs: 4, sm: 8, between: 12, md: 16, gutter: 20, lg: 24, xl: 32 } as const;

export const radius = { control: 12, panel: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;

const WIDE_FROM = 900;
const NARROW_BELOW = 360;
const LARGE_TEXT = 1.3;

/** A tablet, or the reception desk's browser. */
export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

/** The smallest phones. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < NARROW_BELOW;

/** Text so enlarged that what stands side by side has to stack. */
export const useHasLargeText = (): boolean => useWindowDimensions().fontScale > LARGE_TEXT;
