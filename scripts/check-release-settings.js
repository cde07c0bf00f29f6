// Gradle and Xcode run this in each release build. Usage: check-release-settings.js android|ios
const { existsSync, readFileSync } = require('node:fs');
const { parseEnv } = require('node:util');

const settingsFile = process.env.ENVFILE || '.env';
const settings = existsSync(settingsFile)
  ? parseEnv(readFileSync(settingsFile, 'utf8'))
  : {};
const licenseName = `GEOLOCATION_LICENSE_${process.argv[2].toUpperCase()}`;

function reportProblem(problem) {
  // Xcode displays the lines that start with "error:".
  console.error(
    `error: A release build needs ${problem} in ${settingsFile}. See docs/phone-builds.md.`,
  );
  process.exitCode = 1;
}

if (
  !settings.API_URL?.startsWith('https://') ||
  !URL.canParse(settings.API_URL)
) {
  reportProblem('an https:// address as API_URL');
}
if (!settings[licenseName]) {
  reportProblem(licenseName);
}
