import type { Person } from '@food-basket/api/staff';
import { Badge } from '@mantine/core';

export const ROLE_NAMES: Record<Person['role'], string> = {
  member: 'Member',
  trade: 'Trade client',
  staff: 'Staff',
};
export const ROLE_OPTIONS = Object.entries(ROLE_NAMES).map(([value, label]) => ({ value, label }));

export const STATUSES: Record<Person['status'], { label: string; color: string }> = {
  active: { label: 'Active', color: 'leaf' },
  invited: { label: 'Invited', color: 'gray' },
  not_invited: { label: 'Needs an invitation', color: 'carrot' },
  deactivated: { label: 'Deactivated', color: 'tomato' },
  deleted: { label: 'Deleted', color: 'tomato' },
};

export const hasLeft = ({ status }: Person) => status === 'deactivated' || status === 'deleted';

export function StatusBadge({ status }: Pick<Person, 'status'>) {
  const { label, color } = STATUSES[status];
  return (
    <Badge component="span" color={color}>
      {label}
    </Badge>
  );
}
