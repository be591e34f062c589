export const SCREEN_PADDING = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 16;
export const SHEET_RADIUS = 28;
export const BUTTON_HEIGHT = 56;
export const TOUCH_TARGET_SIZE = 48;
export const MAX_TAP_DISTANCE = 10;
export const FLOATING_SHADOW = '0 4px 12px rgba(6, 10, 24, 0.28)';

// Upper bound of the system font scale for text in a control of fixed width.
export const COMPACT_MAX_FONT_SCALE = 1.3;
