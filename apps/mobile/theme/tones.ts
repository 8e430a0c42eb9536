import type { ColorName } from './tokens';

/** A wash and the text colour that keeps AA contrast on it. */
export const tones = {
  leaf: { wash: 'leaf-wash', text: 'leaf-deep' },
  crust: { wash: 'crust-wash', text: 'crust' },
  berry: { wash: 'berry-wash', text: 'berry' },
  danger: { wash: 'danger-wash', text: 'danger' },
  neutral: { wash: 'field', text: 'body' },
} as const satisfies Record<string, { wash: ColorName; text: ColorName }>;
export type Tone = keyof typeof tones;
