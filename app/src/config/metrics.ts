export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const corner = {
  field: 12,
  control: 14,
  option: 16,
  card: 20,
  sheet: 24,
  pill: 999,
} as const;

export const glyph = { sm: 16, md: 20, lg: 24, xl: 40 } as const;

export const PAGE_PADDING = space.md;

/** The smallest side of anything that can be tapped. */
export const TOUCH_SIZE = 44;

/** On a wide screen the app is one centred column of this width. */
export const COLUMN_WIDTH = 480;
