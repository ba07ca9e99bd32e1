import { mkdirSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { getDevelopmentEnvironment } from './backend';
import { runCommand, runScript } from './commands';

const SPEC_PATH = 'server/openapi.json';
const EXPECTED_SPEC_PATH = 'build/openapi.json';
const GENERATE_TYPES_COMMAND = `openapi-typescript ${SPEC_PATH} --output app/api/schema.d.ts`;

function writeSpec(outputPath: string): Promise<void> {
  return runCommand(`flask --app tillsight spec --quiet --output ${outputPath}`, getDevelopmentEnvironment());
}

async function generateFiles(): Promise<void> {
  await writeSpec(SPEC_PATH);
  await runCommand(GENERATE_TYPES_COMMAND);
}

async function checkFiles(): Promise<void> {
  mkdirSync('build', { recursive: true });
  await writeSpec(EXPECTED_SPEC_PATH);
  if (!readFileSync(SPEC_PATH).equals(readFileSync(EXPECTED_SPEC_PATH))) {
    throw new Error(`${SPEC_PATH} is out of date. Run: npm run generate`);
  }
  await runCommand(`${GENERATE_TYPES_COMMAND} --check`);
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
runScript(options.check ? checkFiles : generateFiles);
