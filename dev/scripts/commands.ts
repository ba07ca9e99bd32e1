import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

export type Environment = Record<string, string>;

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const VENV_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv');
export const VENV_BIN_DIRECTORY = path.join(VENV_DIRECTORY, process.platform === 'win32' ? 'Scripts' : 'bin');

/** Returns the variables under which a command finds the Python tools, the npm tools and the project's modules. */
export function getToolEnvironment(): Environment {
  if (!existsSync(VENV_BIN_DIRECTORY)) {
    throw new Error("The server's packages are not installed. Run: npm run server:install");
  }
  return {
    PATH: [VENV_BIN_DIRECTORY, path.join(ROOT_DIRECTORY, 'node_modules/.bin'), process.env.PATH].join(path.delimiter),
    PYTHONPATH: [ROOT_DIRECTORY, SERVER_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    FLASK_APP: 'dev.backend.app',
  };
}

/** Runs a shell command in the repository's root, and rejects unless its exit code is 0. */
export async function runCommand(command: string, environment: Environment = {}): Promise<void> {
  const env = { ...process.env, ...getToolEnvironment(), ...environment };
  const [exitCode] = await once(spawn(command, { cwd: ROOT_DIRECTORY, env, shell: true, stdio: 'inherit' }), 'exit');
  if (exitCode !== 0) {
    throw new Error(`"${command}" failed with exit code ${exitCode}.`);
  }
}

/** Runs a script's main function, and reports its error without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
