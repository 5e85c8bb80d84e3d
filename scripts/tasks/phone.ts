import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import QRCode from 'qrcode';
import { runTool, TaskFailure } from '../setup/commands.ts';
import cli from './cli.ts';

function localAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  if (!found) throw new TaskFailure('This computer is on no network that a phone could reach.');
  return found.address;
}

/** The demo runs until it is stopped, so this asks it. False if it ended without ever answering. */
async function comesUp(demo: Promise<void>, port: string) {
  const ended = demo.then(() => true);
  while (!(await Promise.race([ended, sleep(200, false)]))) {
    const health = await fetch(`http://127.0.0.1:${port}/health`).catch(() => undefined);
    if (health?.ok) return true;
  }
  return false;
}

/** The demo on the local network, and Expo's dev server for a native client that talks to it. */
export default async function phone(args: string[]) {
  const port = process.env.PORT || '4000';
  const url = `http://${localAddress()}:${port}`;
  Object.assign(process.env, { HOST: '0.0.0.0', PUBLIC_URL: url });
  if (!(await comesUp(cli(['demo', ...args]), port))) return;

  console.log(`\nOn a phone on the same Wi-Fi, scan this or open ${url}/app/\n`);
  console.log(await QRCode.toString(`${url}/app/`, { type: 'terminal', small: true }));
  console.log("Expo's dev server follows, for a development build (see docs/phone.md).\n");
  try {
    await runTool('expo', ['start', '--lan'], {
      cwd: 'apps/mobile',
      env: { EXPO_PUBLIC_SERVER_URL: url },
    });
  } finally {
    // Expo takes Ctrl+C for itself, so the demo is told separately.
    process.kill(process.pid, 'SIGTERM');
  }
}
