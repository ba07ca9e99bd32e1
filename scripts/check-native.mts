/** Runs every step of the phone builds that needs no native SDK, and inspects the release bundles. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const API_URL = 'https://api.tillsight.invalid';
const HERMES_COMPILERS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const SHARED_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-vector-icons/material-design-icons',
  'react-native-keychain',
  'react-native-localize',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
];
/** A library that is not listed here may add permissions, so review its manifest before adding it. */
const EXPECTED_LIBRARIES = { android: [...SHARED_LIBRARIES, 'react-native-share'], ios: SHARED_LIBRARIES };

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function readText(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

function runReactNative(...args: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, TILLSIGHT_API_URL: API_URL },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function checkXcodeProject(): void {
  const project = readText('ios/Tillsight.xcodeproj/project.pbxproj');
  const infoPlist = readText('ios/Tillsight/Info.plist');
  const { version } = JSON.parse(readText('app.json'));
  const marketingVersions = new Set(project.match(/(?<=MARKETING_VERSION = )[^;]+/g));
  assert.deepEqual([...marketingVersions], [version], `MARKETING_VERSION must be ${version}, as in app.json.`);

  for (const fontFile of readdirSync(path.join(PROJECT_ROOT, 'app/assets/fonts'))) {
    assert(project.includes(`${fontFile} in Resources`), `${fontFile} is not a resource of the Xcode target.`);
    assert(infoPlist.includes(`<string>${fontFile}</string>`), `${fontFile} is not in UIAppFonts.`);
  }
  console.log(`Xcode project: version ${version}, fonts linked`);
}

function checkAutolinking(): void {
  const { dependencies }: AutolinkingConfig = JSON.parse(runReactNative('config'));
  for (const platform of PLATFORMS) {
    const libraries = Object.keys(dependencies).filter((name) => dependencies[name]?.platforms[platform]);
    assert.deepEqual(libraries.sort(), [...EXPECTED_LIBRARIES[platform]].sort());
    console.log(`Autolinking (${platform}): ${libraries.length} libraries`);
  }
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runReactNative('codegen', '--platform', platform, '--outputPath', codegenDirectory);
  const entries = readdirSync(codegenDirectory, { recursive: true, withFileTypes: true });
  const fileCount = entries.filter((entry) => entry.isFile()).length;
  assert(fileCount > 0, `Codegen wrote no files for ${platform}.`);
  console.log(`Codegen (${platform}): ${fileCount} files`);
}

function buildBundle(platform: Platform, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds leave minification to Hermes too.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(outputDirectory, `assets-${platform}`)}`
  );
  return bundlePath;
}

function checkBundleContents(platform: Platform, bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readText(`${bundlePath}.map`));
  const modulePaths = sources.map((source) => path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)));
  assert(modulePaths.includes('index.js'), `The ${platform} source map does not list index.js.`);
  const devModules = modulePaths.filter((modulePath) => modulePath.startsWith(`dev${path.sep}`));
  assert.deepEqual(devModules, [], `The ${platform} bundle contains modules of dev/: ${devModules.join(', ')}.`);

  const bundle = readText(bundlePath);
  const { password } = JSON.parse(readText('dev/demo/logins.json'));
  const testEmail = bundle.match(/[\w.+-]{1,64}@example\.com/)?.[0];
  assert(!testEmail, `The ${platform} bundle contains the test login ${testEmail}.`);
  assert(!bundle.includes(password), `The ${platform} bundle contains the password of the test logins.`);
  assert(bundle.includes(API_URL), `The ${platform} bundle does not contain TILLSIGHT_API_URL.`);
}

function compileBytecode(bundlePath: string): string {
  const compiler = HERMES_COMPILERS[process.platform];
  assert(compiler, `hermes-compiler has no binary for ${process.platform}.`);
  const compilerPath = path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', compiler);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tillsight-native-'));
try {
  checkXcodeProject();
  checkAutolinking();
  for (const platform of PLATFORMS) {
    checkCodegen(platform, outputDirectory);
    const bundlePath = buildBundle(platform, outputDirectory);
    checkBundleContents(platform, bundlePath);
    const { size } = statSync(compileBytecode(bundlePath));
    console.log(`Release bundle (${platform}): ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
