import { dropDatabase, prepareDatabase } from '../../dev/scripts/backend';
import { runScript } from '../../dev/scripts/commands';
import { createPreviewService, runServices } from '../../dev/scripts/services';
import { configureTestServers } from './servers';

// Keeps the test servers running between runs, with a preview that follows the sources.
runScript(async () => {
  const { backendEnvironment, backendServices, previewPort, previewEnvironment, urlVariables } =
    await configureTestServers();
  const assignments = Object.entries(urlVariables).map(([name, url]) => `${name}=${url}`);
  try {
    await prepareDatabase(backendEnvironment);
    await runServices(
      [...backendServices, createPreviewService('dev', previewPort, previewEnvironment)],
      ['In the terminal that runs the tests:', `export ${assignments.join(' ')}`]
    );
  } finally {
    await dropDatabase(backendEnvironment);
  }
});
