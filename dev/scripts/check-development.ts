import { dropDatabase, getTemporaryEnvironment } from './backend';
import { runScript } from './commands';
import { findFreePort, getLocalUrl, startServices } from './services';

// Checks that `npm run dev` starts from an empty database.
runScript(async () => {
  const ports = await Promise.all([findFreePort(), findFreePort(), findFreePort(), findFreePort()]);
  const [apiPort, previewPort, metroPort, mailPort] = ports;
  const environment = {
    ...getTemporaryEnvironment(),
    FIXED_NOW: '',
    API_PORT: String(apiPort),
    PREVIEW_PORT: String(previewPort),
    RCT_METRO_PORT: String(metroPort),
    MAIL_PORT: String(mailPort),
  };
  const readyUrls = [apiPort, previewPort, metroPort].map(getLocalUrl);
  const services = startServices([{ name: 'dev', command: 'npm run dev', env: environment, readyUrls }]);
  try {
    await services.waitUntilReady();
  } finally {
    await services.stop();
    await dropDatabase(environment);
  }
});
