import { runCommand, runScript } from './commands';

runScript(async () => {
  await runCommand('ruff format --check server dev');
  await runCommand('ruff check server dev');
  await runCommand('cd server && mypy');
  await runCommand('cd server && mypy ../dev/backend ../dev/demo ../dev/fake_api');
});
