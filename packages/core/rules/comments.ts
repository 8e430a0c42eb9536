import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MOST_COMMENT_CHARACTERS = 300;

/** Characters as people see them. Hermes has no `Intl.Segmenter`, so both sides use a library. */
export function commentLength(comment: string): number {
  return countGraphemes(comment.trim());
}
