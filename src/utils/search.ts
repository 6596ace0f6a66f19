/** Finds rows by the words that an owner types, in any order. */

/** Without case, accents, full-width forms or brackets, so that "espanol" finds "Español". */
const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s(),]+/g, ' ')
    .trim()
    .toLowerCase();

/** Chinese and Japanese put no space between words. */
const UNSPACED = /^[\u3040-\u9fff]/;

type Searchable = { label: string; hint?: string; keywords?: string };

/** Each word must begin one of the row's. Rows whose label begins with the first come first. */
export function createSearch<T extends Searchable>(rows: T[]): (query: string) => T[] {
  const index = rows.map(row => {
    const label = fold(row.label);
    return { row, label, text: ` ${label} ${fold(`${row.hint ?? ''} ${row.keywords ?? ''}`)}` };
  });
  return query => {
    const wanted = fold(query);
    const words = wanted.split(' ');
    const starts = words.map(word => (UNSPACED.test(word) ? word : ` ${word}`));
    const ranks: [T[], T[], T[]] = [[], [], []];
    for (const { row, label, text } of index) {
      if (starts.every(start => text.includes(start))) {
        ranks[label.startsWith(words[0] ?? '') ? 0 : 1].push(row);
      } else if (label.includes(wanted)) {
        // As "chen" finds Xiaochen.
        ranks[2].push(row);
      }
    }
    return ranks.flat();
  };
}
