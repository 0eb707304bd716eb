// Changes to a list of entries with ids. Each returns a new list, and repeating one changes nothing.

export const findEntry = (entries, id) => entries.find((entry) => entry.id === id);

export const findEntryIndex = (entries, id) => entries.findIndex((entry) => entry.id === id);

export const removeEntry = (entries, id) => entries.filter((entry) => entry.id !== id);

/** Replaces the entry that has the id of `newEntry`, or appends `newEntry`. */
export function upsertEntry(entries, newEntry) {
  if (!findEntry(entries, newEntry.id)) return [...entries, newEntry];
  return entries.map((entry) => (entry.id === newEntry.id ? newEntry : entry));
}

/** Puts `entry` at `toIndex`, whether or not `entries` held it before. */
export function moveEntry(entries, entry, toIndex) {
  const otherEntries = removeEntry(entries, entry.id);
  return [...otherEntries.slice(0, toIndex), entry, ...otherEntries.slice(toIndex)];
}
