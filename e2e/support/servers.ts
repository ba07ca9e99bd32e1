import { FIXED_NOW, getTemporaryEnvironment } from '../../dev/scripts/backend';
import type { Environment } from '../../dev/scripts/commands';
import { createFlaskService, findFreePort, getLocalUrl, type Service } from '../../dev/scripts/services';

export interface TestServers {
  backendEnvironment: Environment;
  backendServices: Service[];
  previewPort: number;
  previewEnvironment: Environment;
  /** The variables from which the fixtures read the addresses. */
  urlVariables: Record<UrlVariable, string>;
}

type UrlVariable = 'E2E_API_URL' | 'E2E_CONTROL_URL' | 'E2E_PREVIEW_URL';

export function getServerUrl(variableName: UrlVariable): string {
  const url = process.env[variableName];
  if (!url) {
    throw new Error(
      `${variableName} is not set. Set all of E2E_API_URL, E2E_CONTROL_URL and E2E_PREVIEW_URL, or none.`
    );
  }
  return url;
}

/** Chooses free ports and a temporary database for one test run. Starts nothing. */
export async function configureTestServers(): Promise<TestServers> {
  const [apiPort, controlPort, mailPort, previewPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const backendEnvironment = {
    ...getTemporaryEnvironment(),
    CORS_ORIGINS: getLocalUrl(previewPort),
    MAIL_PORT: String(mailPort),
  };
  return {
    backendEnvironment,
    backendServices: [
      createFlaskService('api', 'dev.backend.app', apiPort, backendEnvironment),
      createFlaskService(
        'control',
        'dev.backend.control_server:create_control_server',
        controlPort,
        backendEnvironment
      ),
      { name: 'worker', command: 'flask worker', env: backendEnvironment },
    ],
    previewPort,
    previewEnvironment: { PREVIEW_API_URL: getLocalUrl(apiPort), PREVIEW_NOW: FIXED_NOW },
    urlVariables: {
      E2E_API_URL: getLocalUrl(apiPort),
      E2E_CONTROL_URL: getLocalUrl(controlPort),
      E2E_PREVIEW_URL: getLocalUrl(previewPort),
    },
  };
}
