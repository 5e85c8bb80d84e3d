import { check, name as nameRule } from '@food-basket/api';
import { yesOrNo } from '@food-basket/sheets';
import type { Context } from '../../../context.ts';
import { newId } from '../../../db/ids.ts';
import { quoted } from '../cells/cell.ts';
import type { ReadSheet } from '../importer.ts';
import { listed } from '../match-columns.ts';
import { namedRecords } from '../named.ts';
import { type Outcomes, type Shown, someOf, textOr } from '../outcomes.ts';
import type { PersonValues } from './importer.ts';
import type { PeopleChanges } from './store.ts';
import { readPeople, type StoredPerson } from './stored.ts';

type Values = Partial<PersonValues>;
type Records = ReturnType<typeof namedRecords<{ id: string; name: string; active: boolean }>>;

interface Known {
  points: Records;
  plans: Records;
  planNames: string[];
  today: string;
}

/** Beside a column of first or of last names, `name` holds the other half. */
function fullName({ name, first_name, last_name }: Values): string | undefined {
  const isWithin = (part?: string) =>
    !part || (name !== part && ` ${name?.replace(',', '')} `.includes(` ${part} `));
  if (name && isWithin(first_name) && isWithin(last_name)) return name;
  return (
    [first_name ?? (last_name && name), last_name ?? (first_name && name)]
      .filter(Boolean)
      .join(' ') || undefined
  );
}

function blank({ email = '', role = 'member', active = true }: Values): StoredPerson {
  return {
    id: newId(),
    email,
    name: '',
    role,
    pickup_point_id: null,
    phone: '',
    plan_id: null,
    start_date: null,
    end_date: null,
    active,
  };
}

/** An import tells nobody anything, so it leaves alone what signs a person out or cancels their baskets. */
function faultsOf(
  person: StoredPerson,
  values: Values,
  { points, plans, planNames }: Known,
): string[] {
  const point = values.pickup_point
    ? points.find(values.pickup_point, person.pickup_point_id)
    : undefined;
  const plan = values.plan ? plans.find(values.plan, person.plan_id) : undefined;
  const keepsPlan = !values.plan || plan?.id === person.plan_id;
  const name = fullName(values);
  return [
    name &&
      name !== values.name &&
      check(nameRule, name).fields &&
      'name: The first and last name are too long together.',
    (values.role ?? person.role) !== person.role &&
      `role: Their role is ${person.role}. Change it on their page under People.`,
    (values.active ?? person.active) !== person.active &&
      `active: They are ${person.active ? 'active' : 'deactivated'}. Change that on their page under People.`,
    point &&
      !point.active &&
      point.id !== person.pickup_point_id &&
      `pickup_point: ${quoted(point.name)} is no longer in use.`,
    values.plan && person.role !== 'member' && 'plan: Only members can have a plan.',
    values.plan &&
      !plan &&
      `plan: There is no plan ${quoted(values.plan)}. ${planNames.length > 0 ? `The plans are ${listed(planNames)}.` : 'Add it under Plans first.'}`,
    plan && !plan.active && !keepsPlan && `plan: ${quoted(plan.name)} is archived.`,
    values.start_date &&
      keepsPlan &&
      person.end_date &&
      person.end_date < values.start_date &&
      `start_date: Their plan ends before that, on ${person.end_date}.`,
  ].filter((fault): fault is string => Boolean(fault));
}

function merge(
  person: StoredPerson,
  values: Values,
  { points, plans, today }: Known,
): StoredPerson {
  const plan_id = (values.plan && plans.find(values.plan, person.plan_id)?.id) || person.plan_id;
  return {
    ...person,
    name: textOr(fullName(values), person.name),
    phone: textOr(values.phone, person.phone),
    pickup_point_id: values.pickup_point
      ? points.findOrAdd(values.pickup_point, person.pickup_point_id)
      : person.pickup_point_id,
    plan_id,
    start_date:
      plan_id && (values.start_date ?? (plan_id === person.plan_id ? person.start_date : today)),
  };
}

function show(person: StoredPerson, { points, plans }: Known): Shown {
  return {
    name: person.name,
    role: person.role,
    pickup_point: points.nameOf(person.pickup_point_id),
    phone: person.phone,
    plan: plans.nameOf(person.plan_id),
    start_date: person.start_date ?? '',
    active: yesOrNo(person.active),
  };
}

export async function planPeople(
  context: Context,
  { rows }: ReadSheet<PersonValues>,
  outcomes: Outcomes,
) {
  const { people, points, plans, version } = await readPeople(context);
  const planNames = plans.filter((plan) => plan.active).map((plan) => plan.name);
  const known = {
    points: namedRecords(points),
    plans: namedRecords(plans),
    planNames,
    today: context.today,
  };
  const byEmail = new Map(people.map((person) => [person.email, person]));
  const changes: PeopleChanges = {
    kind: 'people',
    version,
    pickupPoints: [],
    added: [],
    changed: [],
    moved: [],
    memberships: [],
  };
  const staffRows = [];
  const planless = [];

  for (const { row, values, unread, faults } of rows) {
    const stored = byEmail.get(values.email ?? '');
    const before = stored ?? blank(values);
    const label = values.email ?? fullName(values) ?? '';
    if (before.role === 'staff' && (values.role ?? 'staff') === 'staff') {
      staffRows.push(row);
      continue;
    }

    if (values.email) faults.push(...outcomes.repeats(values.email, row));
    else if (!unread.includes('email')) faults.push('email: Everyone needs an e-mail address.');
    if (!stored && !fullName(values) && !unread.includes('name'))
      faults.push('name: A new person needs a name.');
    faults.push(...faultsOf(before, values, known));
    if (faults.length > 0) {
      outcomes.refuse(row, label, faults);
      continue;
    }

    const person = merge(before, values, known);
    const { id, plan_id, start_date, pickup_point_id } = person;
    if (values.start_date && !plan_id) planless.push(row);
    if (!stored) {
      outcomes.add(row, label, show(person, known), [
        'name',
        'role',
        'start_date',
        ...Object.keys(values),
      ]);
      changes.added.push(person);
    } else if (outcomes.compare(row, label, show(stored, known), show(person, known))) {
      changes.changed.push(person);
      if (pickup_point_id !== stored.pickup_point_id) changes.moved.push({ id, pickup_point_id });
    }
    if (start_date && (plan_id !== before.plan_id || start_date !== before.start_date))
      changes.memberships.push({ member_id: id, plan_id, start_date });
  }

  changes.pickupPoints = known.points.added();
  const notes = [];
  if (staffRows.length > 0)
    notes.push(`Staff are left out: row ${someOf(staffRows)}. Add or change them under People.`);
  if (planless.length > 0)
    notes.push(`A start date without a plan is left out: row ${someOf(planless)}.`);
  if (changes.pickupPoints.length > 0)
    notes.push(`New pickup points: ${someOf(changes.pickupPoints.map(({ name }) => name))}.`);
  if (changes.moved.length > 0)
    notes.push('Baskets that are still open move to their member’s new pickup point.');
  return { changes, notes };
}
