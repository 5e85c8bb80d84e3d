import { launch } from './launcher/launch.js';

await launch(new URL('./tasks/main.ts', import.meta.url));
