import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join, relative, sep} from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build';
const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e'];

const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Resolves the compiler that React Native's own release builds use. */
function findHermesc(): string {
  const binary = HERMESC_BINARIES[process.platform];
  if (!binary) {
    throw new Error(`hermesc has no binary for ${process.platform}`);
  }
  const reactNativePath = import.meta.resolve('react-native/package.json');
  const packagePath = createRequire(reactNativePath).resolve(
    'hermes-compiler/package.json',
  );
  return join(dirname(packagePath), 'hermesc', binary);
}

function runMetro(platform: string, bundlePath: string, sourceMapPath: string) {
  const args = [
    ['react-native', 'bundle'],
    ['--platform', platform],
    ['--entry-file', 'index.js'],
    ['--dev', 'false'],
    // hermesc optimises the bundle, as in the Gradle and Xcode builds.
    ['--minify', 'false'],
    ['--bundle-output', bundlePath],
    ['--sourcemap-output', sourceMapPath],
  ];
  execFileSync('npx', args.flat(), {stdio: 'inherit'});
}

function runHermesc(bundlePath: string, bytecodePath: string) {
  // -output-source-map moves debug information out of the bytecode, as in the
  // Gradle and Xcode builds. -w silences warnings about host globals.
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  execFileSync(findHermesc(), [...flags, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

/** Metro writes an index map, with one section for each module. */
function findDevelopmentSources(sourceMapPath: string): string[] {
  const sourceMap: {sections: {map: {sources: string[]}}[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source => relative('.', source))
    .filter(source => DEVELOPMENT_DIRECTORIES.includes(source.split(sep)[0]));
}

function buildBundle(platform: string) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runMetro(platform, bundlePath, sourceMapPath);
  const developmentSources = findDevelopmentSources(sourceMapPath);
  if (developmentSources.length > 0) {
    throw new Error(
      `${bundlePath} holds development code: ${developmentSources.join(', ')}`,
    );
  }

  runHermesc(bundlePath, bytecodePath);
  const {size} = statSync(bytecodePath);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
  console.log(`${bytecodePath}: ${(size / 1_000_000).toFixed(2)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
PLATFORMS.forEach(buildBundle);
