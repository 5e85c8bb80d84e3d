import { searchKey } from '@food-basket/rules';
import { newId } from '../../db/ids.ts';
import { plainLine } from './cells/cell.ts';

export interface Named {
  id: string;
  name: string;
}

const keyOf = (name: string) => searchKey(plainLine(name));

/** Categories, pickup points or plans, which a file gives by name, in any case and with or without accents. */
export function namedRecords<Stored extends Named>(stored: Stored[]) {
  const byKey = Map.groupBy(stored, ({ name }) => keyOf(name));
  const names = new Map(stored.map(({ id, name }) => [id, name]));
  const added = new Map<string, Named>();

  /** Of several with that name, the one in use stays; otherwise the closest spelling, then the first. */
  function find(name: string, currentId?: string | null): Stored | undefined {
    const alike = byKey.get(keyOf(name)) ?? [];
    const exact = alike.filter((record) => record.name === name);
    const closest = exact.length > 0 ? exact : alike;
    return closest.find(({ id }) => id === currentId) ?? closest[0];
  }

  return {
    find,
    findOrAdd(name: string, currentId?: string | null): string {
      const known = find(name, currentId) ?? added.get(keyOf(name));
      if (known) return known.id;
      const id = newId();
      added.set(keyOf(name), { id, name });
      names.set(id, name);
      return id;
    },
    nameOf: (id: string | null | undefined) => names.get(id ?? '') ?? '',
    added: () => [...added.values()],
  };
}
