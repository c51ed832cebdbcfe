/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
const BYTECODE_BUDGET_MB = 9;
const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/native');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const HOST = `${process.platform}-${process.arch}`;
const HERMESC_BY_HOST: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** Returns stdout. On failure, the thrown error's message includes stderr. */
function runCommand(executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function checkAutolinking(): void {
  const { project, dependencies }: AutolinkingConfig = JSON.parse(
    runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']),
  );
  for (const platform of PLATFORMS) {
    assert(project[platform], `Autolinking found no ${platform} project`);
    for (const [name, { platforms }] of Object.entries(dependencies)) {
      assert(platforms[platform], `${name} is not linked on ${platform}`);
    }
  }
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries`);
}

function checkCodegen(): void {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${codegenDirectory}`,
  ]);
  const fileNames = readdirSync(codegenDirectory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
  assert(
    fileNames.includes('NativeRecentsAndroidSpec.java'),
    'Codegen did not generate the base class of RecentsModule.kt',
  );
  console.log(`codegen: ${fileNames.length} files`);
}

function buildBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // The native builds leave minification to hermesc too.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function checkBundledModules(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const developmentPrefix = path.join(PROJECT_DIRECTORY, 'dev', path.sep);
  for (const source of sources) {
    assert(
      !source.startsWith(developmentPrefix),
      `${bundlePath} contains the development module ${source}`,
    );
  }
}

function checkBytecode(platform: Platform, bundlePath: string): void {
  const hermesc = HERMESC_BY_HOST[HOST];
  if (hermesc === undefined) {
    console.warn(
      `${platform}: bytecode not checked, because hermes-compiler has no binary for ${HOST}`,
    );
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(`node_modules/hermes-compiler/hermesc/${hermesc}`, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMb = statSync(bytecodePath).size / 1_000_000;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  assert(
    sizeMb <= BYTECODE_BUDGET_MB,
    `The ${platform} bytecode exceeds the budget of ${BYTECODE_BUDGET_MB} MB`,
  );
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  checkBundledModules(bundlePath);
  checkBytecode(platform, bundlePath);
}
