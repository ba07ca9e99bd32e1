// Plain JavaScript without dependencies, so that it also runs before `npm ci`.
import { spawnSync } from 'node:child_process';

const isWindows = process.platform === 'win32';
const systemPython = process.env.PYTHON ?? (isWindows ? 'python' : 'python3');
const venvPython = isWindows ? 'server/.venv/Scripts/python' : 'server/.venv/bin/python';

/**
 * @param {string} python
 * @param {string[]} args
 * @param {string} errorMessage
 */
function runPython(python, args, errorMessage) {
  if (spawnSync(python, args, { stdio: 'inherit' }).status !== 0) {
    console.error(errorMessage);
    process.exit(1);
  }
}

runPython(
  systemPython,
  ['-c', 'import sys; sys.exit(sys.version_info < (3, 11))'],
  `Python 3.11 or newer is required, and "${systemPython}" is missing or older. Set PYTHON to a suitable interpreter.`
);
runPython(systemPython, ['-m', 'venv', 'server/.venv'], `"${systemPython}" could not create server/.venv.`);
runPython(
  venvPython,
  ['-m', 'pip', 'install', '--quiet', '--disable-pip-version-check', '-r', 'server/requirements-dev.txt'],
  'pip could not install server/requirements-dev.txt.'
);
