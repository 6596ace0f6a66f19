/** Finds rows by the words that an owner types, in any order. */

/** Without case, accents or full-width forms, so that "espanol" finds "Español". */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

type Searchable = { label: string; hint?: string; keywords?: string };

/** Rows whose label begins with the query come first, then those that show why they match. */
export function createSearch<T extends Searchable>(rows: T[]): (query: string) => T[] {
  const index = rows.map(row => ({
    row,
    shown: fold(`${row.label} ${row.hint ?? ''}`),
    hidden: fold(row.keywords ?? ''),
  }));
  return query => {
    const words = fold(query).match(/[^\s(),]+/g) ?? [];
    const ranks: [T[], T[], T[]] = [[], [], []];
    for (const { row, shown, hidden } of index) {
      if (words.every(word => shown.includes(word))) {
        ranks[shown.startsWith(words[0] ?? '') ? 0 : 1].push(row);
      } else if (words.every(word => shown.includes(word) || hidden.includes(word))) {
        ranks[2].push(row);
      }
    }
    return ranks.flat();
  };
}
