import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import type { Writable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';

import concurrently from 'concurrently';

import { type Environment, getToolEnvironment, ROOT_DIRECTORY } from './commands';

export const HOST = '127.0.0.1';
export const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export interface Service {
  name: string;
  command: string;
  env?: Environment;
  /** These answer HTTP requests once the service has started. */
  readyUrls?: string[];
}

export interface RunningServices {
  /** Resolves when all `readyUrls` answer; rejects if a service exits first. */
  waitUntilReady(): Promise<void>;
  /** Resolves after Ctrl-C; rejects if a service exited by itself, which stops the others. */
  waitUntilStopped(): Promise<void>;
  /** Kills the services and their child processes. */
  stop(): Promise<void>;
}

export function getLocalUrl(port: number): string {
  return `http://${HOST}:${port}`;
}

export function createFlaskService(name: string, app: string, port: number, env: Environment): Service {
  const command = `flask --app ${app} run --port ${port}`;
  return { name, command, env, readyUrls: [getLocalUrl(port)] };
}

/** `viteCommand` is `dev` to serve the sources, or `preview` with its options to serve a build. */
export function createPreviewService(viteCommand: string, port: number, env: Environment): Service {
  const command = `vite ${viteCommand} ${VITE_OPTIONS} --host ${HOST} --port ${port} --strictPort`;
  return { name: 'preview', command, env, readyUrls: [getLocalUrl(port)] };
}

/** Binds `port` and releases it. With 0 the system chooses the port, which is returned. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

/** Returns the port in the environment variable `variableName`, or `defaultPort`; rejects if it is in use. */
export async function getConfiguredPort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  return probePort(port).catch((error: Error) => {
    throw new Error(`Port ${port} is unavailable; set ${variableName} to another port. ${error.message}`);
  });
}

function isAnswering(url: string): Promise<boolean> {
  return fetch(url, { method: 'HEAD' }).then(
    () => true,
    () => false
  );
}

export function startServices(services: Service[], outputStream: Writable = process.stdout): RunningServices {
  const { commands, result } = concurrently(
    services.map(({ name, command, env }) => ({ name, command, env: { ...getToolEnvironment(), ...env } })),
    {
      cwd: ROOT_DIRECTORY,
      outputStream,
      prefixColors: ['auto'],
      padPrefix: true,
      killOthersOn: ['success', 'failure'],
    }
  );
  const hasSucceeded = result.then(
    () => true,
    () => false
  );

  return {
    async waitUntilReady() {
      const deadline = Date.now() + STARTUP_TIMEOUT_MS;
      for (const readyUrl of services.flatMap(({ readyUrls = [] }) => readyUrls)) {
        while (!(await isAnswering(readyUrl))) {
          if (commands.some((command) => command.exited)) {
            throw new Error('A service exited during start-up.');
          }
          if (Date.now() > deadline) {
            throw new Error(`${readyUrl} did not answer within ${STARTUP_TIMEOUT_MS} ms.`);
          }
          await setTimeout(POLL_INTERVAL_MS);
        }
      }
    },
    async waitUntilStopped() {
      if (!(await hasSucceeded)) {
        throw new Error('A service exited, so the others were stopped.');
      }
    },
    async stop() {
      commands.forEach((command) => command.kill('SIGKILL'));
      await hasSucceeded;
    },
  };
}

/** Runs `services` until Ctrl-C, and prints `summaryLines` once they are ready. */
export async function runServices(services: Service[], summaryLines: string[]): Promise<void> {
  const running = startServices(services);
  try {
    await running.waitUntilReady();
    console.log(['', ...summaryLines, '', 'Press Ctrl-C to stop.', ''].join('\n'));
    await running.waitUntilStopped();
  } finally {
    await running.stop();
  }
}
