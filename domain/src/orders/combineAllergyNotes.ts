const NOTE_SEPARATOR = '; ';

/** Joins allergy notes without repeating any, so that a later note never replaces an earlier one. */
export function combineAllergyNotes(notes: readonly (string | null | undefined)[]): string | null {
  const parts = notes.flatMap((note) => (note ? note.split(NOTE_SEPARATOR) : []));
  const partsByKey = new Map(parts.map((part) => [part.toLowerCase(), part]));
  return [...partsByKey.values()].join(NOTE_SEPARATOR) || null;
}
