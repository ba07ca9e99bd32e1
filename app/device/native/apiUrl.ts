import { TurboModuleRegistry, type TurboModule } from 'react-native';

declare const process: { env: { TILLSIGHT_API_URL: string } };

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

const DEVELOPMENT_API_PORT = 5050;

/** The development server runs on the computer that serves the bundle, whose address differs from device to device. */
export function getDevelopmentApiUrl(bundleUrl: string): string {
  return `http://${new URL(bundleUrl).hostname || 'localhost'}:${DEVELOPMENT_API_PORT}`;
}

/** babel.config.js inlines TILLSIGHT_API_URL, and requires it in a release build. */
export function getApiUrl(): string {
  const configuredUrl = process.env.TILLSIGHT_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  return getDevelopmentApiUrl(scriptURL);
}
