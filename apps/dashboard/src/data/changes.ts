/** The fields that differ, so that saving a form leaves alone what others changed meanwhile. */
export function changesFrom<Values extends object>(before: Values, after: Values): Partial<Values> {
  const differs = ([field, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(before[field as keyof Values]);
  return Object.fromEntries(Object.entries(after).filter(differs)) as Partial<Values>;
}

export function pick<Values extends object>(values: Values, fields: string[]): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => fields.includes(field)),
  ) as Partial<Values>;
}
