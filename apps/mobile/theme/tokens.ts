/** Every colour, radius, shadow and text style. Tailwind's classes are made from these. */
export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  page: '#F8F9F8',
  card: '#FFFFFF',
  field: '#F0F1F0',
  line: '#E1E3E2',
  outline: '#8A8C8B',
  ink: '#191C1C',
  body: '#454747',
  muted: '#636565',
  scrim: 'rgba(25, 28, 28, 0.5)',
  leaf: '#296C24',
  'leaf-deep': '#0A530C',
  'leaf-night': '#1A4A17',
  'leaf-fresh': '#72B866',
  'leaf-light': '#ABF59C',
  'leaf-tint': '#CAFFBB',
  'leaf-wash': '#ECF7E8',
  crust: '#944A00',
  'crust-bright': '#EC8632',
  'crust-tint': '#FFDCC6',
  'crust-wash': '#FFEDE4',
  berry: '#983F6A',
  'berry-tint': '#FFD8E6',
  'berry-wash': '#FFECF1',
  danger: '#BA1A1A',
  'danger-wash': '#FFEDEA',
  star: '#F59E0B',
  'star-wash': '#FEF3D6',
} as const;
export type ColorName = keyof typeof colors;

export const radii = { tag: 8, tile: 12, control: 16, card: 20, sheet: 24 } as const;

/** For the `boxShadow` style, which phones and browsers draw alike. */
export const shadows = {
  card: '0 2px 10px rgba(0, 0, 0, 0.07)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.12)',
  bar: '0 -2px 8px rgba(0, 0, 0, 0.06)',
  pay: '0 4px 12px rgba(148, 74, 0, 0.3)',
} as const;

export const faces = {
  heading: 'Epilogue',
  text: 'Be Vietnam Pro',
  japanese: 'Noto Sans JP',
} as const;

interface TextStyleToken {
  face: 'heading' | 'text';
  size: number;
  line: number;
  weight: 400 | 600 | 700 | 800;
  color: ColorName;
}

export const textStyles = {
  display: { face: 'heading', size: 30, line: 38, weight: 800, color: 'ink' },
  title: { face: 'heading', size: 24, line: 32, weight: 800, color: 'ink' },
  section: { face: 'heading', size: 20, line: 28, weight: 700, color: 'ink' },
  heading: { face: 'heading', size: 16, line: 24, weight: 700, color: 'ink' },
  body: { face: 'text', size: 14, line: 22, weight: 400, color: 'body' },
  label: { face: 'text', size: 14, line: 20, weight: 600, color: 'ink' },
  caption: { face: 'text', size: 12, line: 18, weight: 400, color: 'muted' },
  tag: { face: 'text', size: 12, line: 16, weight: 600, color: 'body' },
} as const satisfies Record<string, TextStyleToken>;
export type TextVariant = keyof typeof textStyles;

/** On a wide window the app keeps to a centred column this wide. */
export const COLUMN_WIDTH = 480;
