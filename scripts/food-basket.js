#!/usr/bin/env node
import { launch } from './launcher/launch.js';

await launch(new URL('../dist/cli.js', import.meta.url));
