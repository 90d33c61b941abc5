export const colors = {
  page: '#000000',
  card: '#1C1C1E',
  inset: '#121214',
  chip: '#2A2A2C',
  hairline: '#2A2A2C',
  outline: '#707074',
  tyre: '#3A3A3C',
  scrim: 'rgba(0, 0, 0, 0.65)',

  text: '#FFFFFF',
  textSoft: '#C7C7CC',
  textMuted: '#999999',
  textDisabled: '#636366',
  textOnLight: '#000000',

  accentFill: '#3367D6',
  accent: '#5B9BF5',
  accentWash: '#08101F',

  green: '#34C759',
  yellow: '#FFD60A',
  red: '#FF6259',
  pink: '#FF8AC2',

  mapLand: '#111820',
  mapRoad: '#1E2935',
  mapWater: '#070C12',
  mapFaintRoute: '#3A5F93',
} as const;

export type Tone = 'accent' | 'green' | 'yellow' | 'red' | 'pink' | 'textSoft';

/** The ground that a tone is shown on: itself at 15%. */
export function tintOf(tone: Tone): string {
  return `${colors[tone]}26`;
}
