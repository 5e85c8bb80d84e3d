import { defineEndpoints } from '../endpoint.ts';
import {
  anyInteger,
  anyText,
  array,
  bytes,
  type Infer,
  instant,
  nothing,
  nullable,
  object,
  oneOf,
} from '../schema.ts';

export const BACKUP_KINDS = ['daily', 'manual', 'before-upgrade', 'before-restore'] as const;

const backup = object({
  name: anyText,
  kind: oneOf(BACKUP_KINDS),
  created_at: instant,
  size_bytes: anyInteger,
});
export type Backup = Infer<typeof backup>;

export const staffBackupEndpoints = defineEndpoints({
  listBackups: {
    method: 'GET',
    path: '/staff/backups',
    access: 'staff',
    summary: 'The backups on the server, newest first',
    answer: object({
      items: array(backup),
      next_cursor: nullable(anyText),
      /** 0 when the daily backup is off. */
      daily_kept: anyInteger,
      now: instant,
    }),
  },
  createBackup: {
    method: 'POST',
    path: '/staff/backups',
    access: 'staff',
    summary: 'Make a backup now',
    body: nothing,
    answer: nothing,
  },
  downloadBackup: {
    method: 'GET',
    path: '/staff/backups/:name',
    access: 'staff',
    summary: 'One backup, as the file that `food-basket restore` takes',
    answer: bytes,
  },
});
