import { parseArgs } from 'node:util';

import { dropDatabase, getDevelopmentEnvironment, prepareDatabase } from './backend';
import { runCommand, runScript } from './commands';
import { createFlaskService, createPreviewService, getConfiguredPort, getLocalUrl, runServices } from './services';

runScript(async () => {
  const { values: options } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const apiPort = await getConfiguredPort('API_PORT', 5050);
  const previewPort = await getConfiguredPort('PREVIEW_PORT', 5173);
  const metroPort = await getConfiguredPort('RCT_METRO_PORT', 8081);
  const mailPort = await getConfiguredPort('MAIL_PORT', 1025);
  const apiUrl = getLocalUrl(apiPort);
  const environment = {
    ...getDevelopmentEnvironment(),
    CORS_ORIGINS: `${getLocalUrl(previewPort)} http://localhost:${previewPort}`,
    MAIL_PORT: String(mailPort),
  };

  if (options.reset) {
    await dropDatabase(environment);
  }
  console.log('Preparing the database…');
  await prepareDatabase(environment);
  console.log('Loading the demo data…');
  await runCommand('flask load-demo', environment);

  await runServices(
    [
      createFlaskService('api', 'dev.backend.app', apiPort, { ...environment, FLASK_RUN_RELOAD: 'true' }),
      { name: 'worker', command: 'flask worker', env: environment },
      { name: 'mail', command: 'python -m dev.backend.mail_receiver', env: environment },
      {
        name: 'metro',
        command: `react-native start --port ${metroPort} --no-interactive`,
        readyUrls: [getLocalUrl(metroPort)],
      },
      createPreviewService('dev', previewPort, { PREVIEW_API_URL: apiUrl }),
    ],
    [
      `Preview  ${getLocalUrl(previewPort)}`,
      `API      ${apiUrl}`,
      `Metro    ${getLocalUrl(metroPort)}`,
      'Mail     printed in this terminal',
      'Logins   dev/README.md',
    ]
  );
});
