// Usage: runWithBackend.ts [--phone] <command>
// Runs a shell command while the Firebase emulators and a local mail inbox are up.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { context as createBuildContext } from 'esbuild';
import which from 'which';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses';

const PREREQUISITES = {
  java: 'Java is missing: the Firestore emulator needs Java 17 or later.',
  firebase: 'The Firebase CLI is missing: run "npm install --global firebase-tools@14".',
};

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    process.env.EXPO_PUBLIC_DEV_HOST ??
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    exitWithMessage('No LAN address was found: set EXPO_PUBLIC_DEV_HOST.')
  );
}

/** Writes a copy of the emulator configuration that listens on every interface. */
function writePhoneConfig(): string {
  const config = readFileSync('firebase.dev.json', 'utf8');
  writeFileSync('firebase.phone.json', config.replaceAll(LOOPBACK_HOST, '0.0.0.0'));
  return 'firebase.phone.json';
}

async function watchFunctions(host: string): Promise<void> {
  const build = await createBuildContext({
    entryPoints: ['dev/functions/src/index.ts'],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
    define: { 'process.env.EXPO_PUBLIC_DEV_HOST': JSON.stringify(host) },
  });
  await build.rebuild();
  await build.watch();
}

async function startInbox(host: string): Promise<void> {
  const { MailDev } = await import('maildev');
  await new MailDev({
    smtp: PORTS.smtp,
    ip: LOOPBACK_HOST,
    web: PORTS.inbox,
    webIp: host,
    silent: true,
  }).start();
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { phone: { type: 'boolean' } },
    allowPositionals: true,
  });
  for (const [executable, message] of Object.entries(PREREQUISITES)) {
    if (!which.sync(executable, { nothrow: true })) {
      exitWithMessage(message);
    }
  }
  const host = values.phone ? findLanAddress() : LOOPBACK_HOST;
  const configPath = values.phone ? writePhoneConfig() : 'firebase.dev.json';
  await Promise.all([watchFunctions(host), startInbox(host)]);

  const options = [
    '--config',
    configPath,
    '--project',
    PROJECT_ID,
    '--only',
    'auth,firestore,functions',
  ];
  const emulators = spawn(
    'firebase',
    ['emulators:exec', ...options, '--log-verbosity', 'QUIET', ...positionals],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_DEV_HOST: host },
    },
  );
  // Ctrl-C also reaches the Firebase CLI. This process stays until the emulators have stopped.
  process.on('SIGINT', () => {});
  const [exitCode] = await once(emulators, 'exit');
  process.exit(exitCode ?? 1);
}

void main();
