import { sql } from 'kysely';

/** A formula, an element, quotes, separators, a placeholder, and a new line for a header or a calendar. */
export const MARKUP = `=1+1 <img src=x id=injected> "';, {{name}}\r\nX-Injected: `;

const WRITTEN_BY_PEOPLE =
  /^(\w*name|title|body|note|reason|description|origin|address|opening_hours|unit|instructions|category|coop_details|payment_instructions)$/;

/** Starts every name, note and notice with `MARKUP`, in whichever table it is. */
export function addMarkupEverywhere(coop) {
  return coop.services.db.write(async (tx) => {
    for (const table of await tx.introspection.getTables()) {
      if (table.name === 'migration') continue;
      for (const { name } of table.columns.filter(({ name }) => WRITTEN_BY_PEOPLE.test(name))) {
        await tx
          .updateTable(table.name)
          .set({ [name]: sql`cast(${MARKUP} as text) || ${sql.ref(name)}` })
          .execute();
      }
    }
  });
}
