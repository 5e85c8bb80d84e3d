export const MAX_UNITS = 10;
export const MAX_NOTE_LENGTH = 200;
export const MAX_LINES = 500;

/** How many extras fit on a basket line beside its default units. */
export function roomForExtras(defaultQty: number): number {
  return MAX_UNITS - defaultQty;
}

/** Counted in code points after trimming, so that an emoji is one character. */
export function noteLength(note: string): number {
  return Array.from(note.trim()).length;
}

export function cleanNote(note: string | null | undefined): string | null {
  return note?.trim() || null;
}
