export type Fields = Record<string, unknown>;

const SECRET = /password|secret|token|hash/;
/** Kept only in an entry about that one person, where deleting their account finds them. */
const PERSONAL = /^(email|display_name|phone|set\..*)$/;
const MAX_TEXT = 200;
const MAX_ITEMS = 20;

/** What the audit log may keep of some fields: no secret, and nothing long. */
export function loggable(fields: Fields, isAboutPerson = false): Fields {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(
        ([name]) => name !== 'id' && !SECRET.test(name) && (isAboutPerson || !PERSONAL.test(name)),
      )
      .map(([name, value]) => [name, shorten(value)]),
  );
}

function shorten(value: unknown): unknown {
  if (typeof value === 'string')
    return value.length > MAX_TEXT ? `${value.slice(0, MAX_TEXT).toWellFormed()}…` : value;
  if (Array.isArray(value))
    return value.length > MAX_ITEMS ? `${value.length} in all` : value.map(shorten);
  return value && typeof value === 'object' ? loggable(value as Fields) : value;
}
