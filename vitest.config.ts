import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Generous, because a slow machine must not fail a test: speed is for the benchmarks.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: '100%',
    // Each test has its own server and data, so files can share a process and load the code once.
    isolate: false,
    // A zone far from any example's, so that code which leans on the host's zone fails.
    env: { TZ: 'America/Los_Angeles' },
    // Node runs the source as it does in production.
    experimental: { viteModuleRunner: false, nodeLoader: false },
    projects: [
      { extends: true, test: { name: 'packages', include: ['packages/*/test/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['apps/server/test/**/*.test.ts'] } },
      { extends: true, test: { name: 'dashboard', include: ['apps/dashboard/test/**/*.test.ts'] } },
      { extends: true, test: { name: 'scripts', include: ['scripts/test/**/*.test.ts'] } },
    ],
  },
});
