type Row = { id: string };

/** Appends `row` unless its id is already present, so applying it twice changes nothing. */
export function appendRow<T extends Row>(rows: T[], row: T): T[] {
  return rows.some(({ id }) => id === row.id) ? rows : [...rows, row];
}

export function prependRow<T extends Row>(rows: T[], row: T): T[] {
  return rows.some(({ id }) => id === row.id) ? rows : [row, ...rows];
}

export function updateRow<T extends Row>(rows: T[], id: string, changes: Partial<NoInfer<T>>): T[] {
  return rows.map((row) => (row.id === id ? { ...row, ...changes } : row));
}

export function removeRow<T extends Row>(rows: T[], id: string): T[] {
  return rows.filter((row) => row.id !== id);
}

/** Returns the entries of `values` that differ from `original`, so a PATCH keeps another device's edits. */
export function pickChanges<T extends object>(
  original: Partial<Record<keyof T, unknown>>,
  values: T,
): Partial<T> {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== original[name as keyof T]),
  ) as Partial<T>;
}
