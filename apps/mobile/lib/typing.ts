/** A romaji keyboard shows ぱn or しぶy on the way to a kana; those letters are not part of the word. */
export function withoutUnfinishedKana(typed: string): string {
  return typed.trim().replace(/([ぁ-ん])[b-df-hj-np-tv-zｂ-ｄｆ-ｈｊ-ｎｐ-ｔｖ-ｚ]{1,3}$/, '$1');
}
