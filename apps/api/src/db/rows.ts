import { writeTimeCursor } from '@food-rescue/core/contract/fields';

/** The row of a statement that cannot fail to give one. */
export function only<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('A statement that must give a row gave none');
  return row;
}

/** One page of rows that were fetched with a limit of `size + 1`. */
export function pageOf<Row extends { id: string }>(
  rows: Row[],
  size: number,
  timeOf: (row: Row) => Date,
): { items: Row[]; nextCursor?: string } {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, nextCursor: last && writeTimeCursor(timeOf(last), last.id) };
}
