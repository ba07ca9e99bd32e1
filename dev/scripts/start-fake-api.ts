import { FIXED_NOW } from './backend';
import { runScript } from './commands';
import { createFlaskService, createPreviewService, getConfiguredPort, getLocalUrl, runServices } from './services';

runScript(async () => {
  const apiPort = await getConfiguredPort('API_PORT', 5050);
  const previewPort = await getConfiguredPort('PREVIEW_PORT', 5173);
  const apiUrl = getLocalUrl(apiPort);

  await runServices(
    [
      createFlaskService('fake-api', 'dev.fake_api.app', apiPort, {}),
      createPreviewService('dev', previewPort, { PREVIEW_API_URL: apiUrl, PREVIEW_NOW: FIXED_NOW }),
    ],
    [
      `Preview  ${getLocalUrl(previewPort)}`,
      `API      ${apiUrl}`,
      `Faults   curl -X PUT ${apiUrl}/simulation -d fault=LICENCE_EXPIRED (see docs/development.md)`,
      'Logins   any e-mail address and password',
    ]
  );
});
