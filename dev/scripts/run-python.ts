import { spawnSync } from 'node:child_process';

import { getToolEnvironment, runScript, SERVER_DIRECTORY } from './commands';

// Runs the virtual environment's Python in server/, with this script's arguments.
runScript(async () => {
  const env = { ...process.env, ...getToolEnvironment() };
  process.exitCode =
    spawnSync('python', process.argv.slice(2), { cwd: SERVER_DIRECTORY, env, stdio: 'inherit' }).status ?? 1;
});
