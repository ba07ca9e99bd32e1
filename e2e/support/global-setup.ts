import { createWriteStream, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { dropDatabase, prepareDatabase } from '../../dev/scripts/backend';
import { ROOT_DIRECTORY, runCommand } from '../../dev/scripts/commands';
import { createPreviewService, type RunningServices, startServices, VITE_OPTIONS } from '../../dev/scripts/services';
import { configureTestServers } from './servers';

/** Starts the servers of one run unless E2E_API_URL names running ones, and returns the function that removes them. */
export default async function startTestServers(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_API_URL) {
    return undefined;
  }
  const { backendEnvironment, backendServices, previewPort, previewEnvironment, urlVariables } =
    await configureTestServers();
  const runDirectory = path.join(ROOT_DIRECTORY, 'build/e2e', String(process.pid));
  const previewDirectory = path.join(runDirectory, 'preview');
  const logPath = path.join(runDirectory, 'servers.log');
  mkdirSync(previewDirectory, { recursive: true });
  let services: RunningServices | undefined;

  async function removeTestServers() {
    await services?.stop();
    rmSync(previewDirectory, { recursive: true });
    await dropDatabase(backendEnvironment);
  }

  async function startBackend() {
    await prepareDatabase(backendEnvironment);
    const previewService = createPreviewService(
      `preview --outDir "${previewDirectory}"`,
      previewPort,
      previewEnvironment
    );
    services = startServices([...backendServices, previewService], createWriteStream(logPath));
    await services.waitUntilReady();
  }

  // React prints its warnings, on which the tests fail, only in a development build.
  function buildPreview() {
    const command = `vite build ${VITE_OPTIONS} --mode development --minify false --outDir "${previewDirectory}"`;
    return runCommand(`${command} --emptyOutDir`, { ...previewEnvironment, NODE_ENV: 'development' });
  }

  console.log(`Server log: ${path.relative(process.cwd(), logPath)}`);
  const results = await Promise.allSettled([startBackend(), buildPreview()]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await removeTestServers();
    throw failure.reason;
  }
  Object.assign(process.env, urlVariables);
  return removeTestServers;
}
