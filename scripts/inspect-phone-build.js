// Checks the output of check-phone-build.sh. Usage: inspect-phone-build.js DIRECTORY android|ios
const assert = require('node:assert/strict');
const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const TEST_LOGIN = /7700 ?900123/;
const PRODUCTION_SOURCE =
  /^(index\.js$|app\.json$|src\/|server\/src\/domain\/)/;
const TEST_SOURCE = /__tests__|fake/i;
const PACKAGE_NAME = /^node_modules\/((?:@[^/]+\/)?[^/]+)/;

const [outputDirectory, platform] = process.argv.slice(2);

function readOutput(fileName) {
  return readFileSync(path.join(outputDirectory, fileName), 'utf8');
}

function hasNativeCode(packageName) {
  return readdirSync(`node_modules/${packageName}`).some(fileName =>
    platform === 'ios' ? fileName.endsWith('.podspec') : fileName === 'android',
  );
}

const sources = JSON.parse(readOutput(`${platform}.bundle.map`))
  .sources.filter(source => path.isAbsolute(source))
  .map(source => path.relative('.', source));
const projectSources = sources.filter(source => !PACKAGE_NAME.test(source));
assert.ok(projectSources.includes('index.js'), 'The source map lacks index.js');
assert.deepEqual(
  projectSources.filter(
    source => !PRODUCTION_SOURCE.test(source) || TEST_SOURCE.test(source),
  ),
  [],
);
assert.ok(
  !TEST_LOGIN.test(readOutput(`${platform}.bundle`)),
  `The ${platform} bundle contains the test login`,
);

const { dependencies } = JSON.parse(readOutput('autolinking.json'));
const nativePackages = [
  ...new Set(sources.flatMap(source => source.match(PACKAGE_NAME)?.[1] ?? [])),
]
  .filter(hasNativeCode)
  // Firebase is linked only in a build that has its configuration file.
  .filter(packageName => !packageName.startsWith('@react-native-firebase/'))
  .filter(packageName => packageName !== 'react-native');
for (const packageName of nativePackages) {
  assert.ok(
    dependencies[packageName]?.platforms[platform],
    `${packageName} is bundled but not autolinked on ${platform}`,
  );
}

const { size } = statSync(path.join(outputDirectory, `${platform}.bundle.hbc`));
console.log(
  `${platform}: ${sources.length} modules, ${nativePackages.length} autolinked packages, ${(size / 1e6).toFixed(1)} MB of bytecode`,
);
