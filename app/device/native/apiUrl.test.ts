import { execFileSync } from 'node:child_process';
import { getDevelopmentApiUrl } from './apiUrl';

/** Compiles apiUrl.ts in a new process, because Babel reads the environment once. */
function compileForRelease(apiUrl: string) {
  const script = `require('@babel/core').transformFileSync(${JSON.stringify(require.resolve('./apiUrl'))}).code`;
  return execFileSync(process.execPath, ['--print', script], {
    env: { ...process.env, BABEL_ENV: 'production', TILLSIGHT_API_URL: apiUrl },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

test.each([
  ['the Android emulator', 'http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:5050'],
  ['the iOS simulator', 'http://localhost:8081/index.bundle?platform=ios', 'http://localhost:5050'],
  ['a phone on Wi-Fi', 'http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:5050'],
  ['an embedded debug bundle', 'file:///var/Tillsight.app/main.jsbundle', 'http://localhost:5050'],
])('the development address follows the bundle host for %s', (_device, bundleUrl, expectedUrl) => {
  expect(getDevelopmentApiUrl(bundleUrl)).toBe(expectedUrl);
});

test('a release build inlines an HTTPS address', () => {
  expect(compileForRelease('https://api.tillsight.invalid')).toContain('"https://api.tillsight.invalid"');
});

test.each(['', 'http://api.tillsight.invalid', 'https://'])('a release build refuses the address "%s"', (apiUrl) => {
  expect(() => compileForRelease(apiUrl)).toThrow('TILLSIGHT_API_URL must be an https:// URL');
});
