import type { Role } from '@food-basket/api';
import { type Context, write } from '../../../context.ts';
import { insertAll } from '../../../db/bulk.ts';
import type { Services } from '../../../services.ts';
import { moveOpenBaskets } from '../../baskets/move-baskets.ts';
import { generateBaskets } from '../../plans/generate.ts';
import { type MembershipChange, storeMemberships } from '../../plans/set-memberships.ts';
import type { Named } from '../named.ts';
import { changedMeanwhile, type InSteps } from '../storing.ts';
import { readPeople, type StoredPerson } from './stored.ts';

export interface PeopleChanges {
  kind: 'people';
  /** Of the people against whom they were worked out. */
  version: string;
  pickupPoints: Named[];
  added: StoredPerson[];
  changed: StoredPerson[];
  moved: Pick<StoredPerson, 'id' | 'pickup_point_id'>[];
  memberships: MembershipChange[];
}

export async function storePeople(context: Context, changes: PeopleChanges, inSteps: InSteps) {
  const { tx, now } = context;
  if ((await readPeople(context)).version !== changes.version) throw changedMeanwhile();

  const storeProfiles = (people: StoredPerson[]) =>
    insertAll(
      tx,
      'profile',
      people.map(({ id, role, name, pickup_point_id, phone }) => ({
        id,
        role: role as Role,
        display_name: name,
        pickup_point_id,
        phone,
      })),
      { orUpdateBy: 'id' },
    );

  await inSteps(changes.pickupPoints, (some) => insertAll(tx, 'pickup_point', some));
  await inSteps(changes.added, async (some) => {
    await insertAll(
      tx,
      'account',
      some.map(({ id, email, active }) => ({
        id,
        email,
        active,
        is_staff: false,
        created_at: now,
      })),
    );
    await storeProfiles(some);
  });
  await inSteps(changes.changed, storeProfiles);
  for (const [pointId, people] of Map.groupBy(changes.moved, (person) => person.pickup_point_id)) {
    await inSteps(people, (some) =>
      moveOpenBaskets(
        { ...context, tellsNobody: true },
        some.map(({ id }) => id),
        pointId,
      ),
    );
  }
  await inSteps(changes.memberships, (some) => storeMemberships(context, some));
}

const MEMBERS_PER_TRANSACTION = 100;

/** Follows the import, in short transactions. If it is cut off, the hourly job makes the rest. */
export function makeBaskets(services: Services, { memberships }: PeopleChanges, inSteps: InSteps) {
  return inSteps(
    memberships.map(({ member_id }) => member_id),
    (ids) => write(services, (context) => generateBaskets({ ...context, tellsNobody: true }, ids)),
    MEMBERS_PER_TRANSACTION,
  );
}
