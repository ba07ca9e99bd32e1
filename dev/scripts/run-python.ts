import { spawnSync } from 'node:child_process';

import { getDevelopmentEnvironment } from './backend';
import { getToolEnvironment, runScript, SERVER_DIRECTORY } from './commands';

// Runs the virtual environment's Python in server/, with this script's arguments.
runScript(async () => {
  const { DATABASE_URL, REDIS_URL } = getDevelopmentEnvironment();
  const env = { ...process.env, ...getToolEnvironment(), DATABASE_URL, REDIS_URL };
  const { status } = spawnSync('python', process.argv.slice(2), { cwd: SERVER_DIRECTORY, env, stdio: 'inherit' });
  process.exitCode = status ?? 1;
});
