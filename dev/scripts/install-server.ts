import { spawnSync } from 'node:child_process';

import { runCommand, runScript, VENV_DIRECTORY } from './commands';

const PYTHON = process.env.PYTHON ?? (process.platform === 'win32' ? 'python' : 'python3');

function runSystemPython(args: string[], errorMessage: string): void {
  if (spawnSync(PYTHON, args, { stdio: 'inherit' }).status !== 0) {
    throw new Error(errorMessage);
  }
}

runScript(async () => {
  runSystemPython(
    ['-c', 'import sys; sys.exit(sys.version_info < (3, 11))'],
    `Python 3.11 or newer is required, and "${PYTHON}" is missing or older. Set PYTHON to a suitable interpreter.`
  );
  runSystemPython(['-m', 'venv', VENV_DIRECTORY], `"${PYTHON}" could not create ${VENV_DIRECTORY}.`);
  await runCommand('python -m pip install --quiet --disable-pip-version-check -r server/requirements-dev.txt');
});
