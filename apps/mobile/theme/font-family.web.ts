import { faces } from './tokens';

export function fontFamilyFor(face: 'heading' | 'text', _content: unknown): string {
  return `"${faces[face]}", "${faces.japanese}", sans-serif`;
}
