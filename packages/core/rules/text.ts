const KATAKANA_TO_HIRAGANA = 0x60;

/** One spelling for text that differs only in width, case, kana script, accents or spaces. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));
}

/** The folded words of a search; a match holds every one of them. */
export function searchWords(query: string): string[] {
  return query.split(/\s+/).map(foldForSearch).filter(Boolean);
}

export function tidyEmail(typed: string): string {
  return typed.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** Reads 1200, １２００, ¥1,200 or 1200円. Anything else, 1.200 and 12,00 included, is null. */
export function readWholeNumber(typed: string): number | null {
  const match = /^[¥\\]?\s*(\d+|\d{1,3}(?:[,、]\d{3})+)\s*(?:円|yen|個|点|g)?$/i.exec(
    typed.normalize('NFKC').trim(),
  );
  return match?.[1] ? Number(match[1].replace(/\D/g, '')) : null;
}
