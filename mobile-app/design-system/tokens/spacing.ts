export const space = { xs: 4, sm: 8, md: 12, base: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radius = { chip: 8, control: 12, card: 16, sheet: 24, round: 999 } as const;

export const TOUCH_TARGET = 48;
