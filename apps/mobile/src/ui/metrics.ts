export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tag: 6, control: 12, card: 14, sheet: 20, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TARGET_SIZE = 44;

/** On a wider window the app is a centred column. */
export const COLUMN_WIDTH = 640;
