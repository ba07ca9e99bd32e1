import { execSync } from 'node:child_process';

import { runCommand, runScript } from './commands';

// Phone code, browser code and Node code have different globals, so each has its own tsconfig.json.
function listProjects(): string[] {
  const output = execSync('git ls-files --cached --others --exclude-standard "*tsconfig*.json"', { encoding: 'utf8' });
  return output.trim().split('\n');
}

runScript(async () => {
  await runCommand('prettier --check .');
  await runCommand('eslint --max-warnings 0 .');
  for (const project of listProjects()) {
    await runCommand(`tsc --project ${project}`);
  }
});
