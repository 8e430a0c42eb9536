import { faces } from './tokens';

const JAPANESE = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

/** A phone takes one family for a run of text, so the text itself chooses it. */
export function fontFamilyFor(face: 'heading' | 'text', content: unknown): string {
  return JAPANESE.test(String(content)) ? faces.japanese : faces[face];
}
