import type { ExportSheet } from '@food-basket/api/staff';
import type { Context } from '../../../context.ts';
import { byName } from '../../../texts/by-name.ts';
import { namedRecords } from '../named.ts';
import { toSheet } from '../to-sheet.ts';
import { readPeople } from './stored.ts';

export async function exportPeople(
  context: Context,
  { withStaff = false } = {},
): Promise<ExportSheet> {
  const stored = await readPeople(context);
  const [points, plans] = [namedRecords(stored.points), namedRecords(stored.plans)];
  const people = stored.people.filter(({ role }) => withStaff || role !== 'staff').sort(byName);
  // A plan that has ended would start again in a co-op that imports the file.
  const hasPlan = ({ end_date }: { end_date: string | null }) =>
    !end_date || end_date >= context.today;
  return toSheet(
    people,
    { start_date: 'date' },
    {
      email: (person) => person.email,
      name: (person) => person.name,
      role: (person) => person.role,
      pickup_point: (person) => points.nameOf(person.pickup_point_id),
      phone: (person) => person.phone,
      plan: (person) => (hasPlan(person) ? plans.nameOf(person.plan_id) : null),
      start_date: (person) => (hasPlan(person) ? person.start_date : null),
      active: (person) => person.active,
    },
  );
}
