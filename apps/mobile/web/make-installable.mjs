// Runs after `expo export`: adds the home-screen icons, and the service worker that lists this release.
import { hash } from 'node:crypto';
import { copyFileSync, globSync, readFileSync } from 'node:fs';
import { build } from 'esbuild';

for (const icon of ['icon-192.png', 'icon-512.png']) copyFileSync(`assets/${icon}`, `dist/${icon}`);

const needed = [
  'index.html',
  'manifest.json',
  'favicon.ico',
  'icon-192.png',
  '_expo/**/*.{js,css}',
  'assets/**/*.ttf',
];
const files = globSync(needed, { cwd: 'dist' })
  .sort()
  .map((file) => ({
    url: file.replaceAll('\\', '/'),
    // A hashed name needs no revision, so the worker takes that file from the browser's cache.
    revision: /[0-9a-f]{32}/.test(file) ? null : hash('sha256', readFileSync(`dist/${file}`)),
  }));

await build({
  entryPoints: ['web/service-worker.js'],
  outdir: 'dist',
  bundle: true,
  minify: true,
  define: { 'self.RELEASE_FILES': JSON.stringify(files) },
});
