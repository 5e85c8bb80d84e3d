import { TaskFailure } from '../setup/commands.ts';
import { ensureDependencies } from '../setup/dependencies.ts';

type Task = { default: (args: string[]) => Promise<void> };

// Imported late, because a task may use what is only about to be installed.
const tasks: Record<string, () => Promise<Task>> = {
  bench: () => import('./bench.ts'),
  build: () => import('./build.ts'),
  cli: () => import('./cli.ts'),
  'keep-format': () => import('./keep-format.ts'),
  phone: () => import('./phone.ts'),
  test: () => import('./test.ts'),
};

const [name = '', ...args] = process.argv.slice(2);
try {
  const load = tasks[name];
  if (!load) throw new TaskFailure(`Name a task: ${Object.keys(tasks).join(', ')}.`);
  await ensureDependencies();
  await (await load()).default(args);
} catch (error) {
  if (!(error instanceof TaskFailure)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
