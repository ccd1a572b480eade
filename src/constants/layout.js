export const GAP = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const CORNER = 12;

/** Least height of anything tappable: when parked, and at the wheel. */
export const TARGET = { parked: 48, driving: 64 };

/** Widest column of content, for tablets, landscape and desktop browsers. */
export const COLUMN_WIDTH = 560;
