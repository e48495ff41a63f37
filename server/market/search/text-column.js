/** An append-only list of strings, stored as one so that a single `indexOf` scan searches them all. */
export function createTextColumn() {
  const rowOffsets = [];
  let text = '';

  function findContaining(substring) {
    const rows = [];
    let row = 0;
    let offset = text.indexOf(substring);
    while (offset !== -1) {
      while (rowOffsets[row + 1] <= offset) row += 1;
      rows.push(row);
      offset = text.indexOf(substring, rowOffsets[row + 1] ?? text.length);
    }
    return rows;
  }

  return {
    findContaining,
    findStartingWith: (prefix) => findContaining(`\n${prefix}`),

    /** `value` must not contain a newline, which separates the rows. */
    append(value) {
      rowOffsets.push(text.length);
      text += `\n${value}`;
    },
  };
}
