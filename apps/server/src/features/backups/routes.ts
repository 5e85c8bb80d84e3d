import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import type { Routes } from '../../http/handler.ts';
import { found } from '../../refusals.ts';
import { backUpWhileServing } from './back-up-while-serving.ts';
import { backupFolder, listBackups } from './backup-folder.ts';

/** Presses that come while a backup is being made wait for that one. */
const underWay = new WeakMap<object, Promise<unknown>>();

export const backupRoutes = {
  listBackups: {
    direct: async ({ services: { config, clock } }) => ({
      items: await listBackups(config),
      next_cursor: null,
      daily_kept: config.dailyBackups,
      now: clock().toISOString(),
    }),
  },

  createBackup: {
    async direct({ services, write }) {
      const making =
        underWay.get(services) ??
        backUpWhileServing(services, 'manual').finally(() => underWay.delete(services));
      underWay.set(services, making);
      await making;
      return write(async () => ({}));
    },
  },

  downloadBackup: {
    async direct({ services: { config }, params, reply, request, caller }) {
      const backups = await listBackups(config);
      const { name, size_bytes } = found(
        backups.find((backup) => backup.name === params.name),
        'backup',
      );
      request.log.info({ account: caller.user.id, backup: name }, 'backup downloaded');
      return reply
        .type('application/gzip')
        .header('content-length', size_bytes)
        .header('content-disposition', `attachment; filename="${name}"`)
        .send(createReadStream(join(backupFolder(config), name)));
    },
  },
} satisfies Routes;
