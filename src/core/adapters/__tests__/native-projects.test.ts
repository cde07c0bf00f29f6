import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { typography } from '../../../shared/theme';
import { setUpNotifier } from './check-in-notifier.support';

const RING = { sequenceNumber: 1, title: 'Title', body: 'Body', timeoutMs: 1 };
const ANDROID_RESOURCES = 'android/app/src/main/res';
const xcodeProject = readFileSync(
  'ios/Waylight.xcodeproj/project.pbxproj',
  'utf8',
);

describe('resources that JavaScript names', () => {
  it("has the ring's sound and icon in the Android project", async () => {
    const { notifier, notifee } = setUpNotifier('android');
    await notifier.startRing(RING);

    const { sound, smallIcon } = notifee.listDisplayed()[0]!.android!;
    expect(existsSync(`${ANDROID_RESOURCES}/raw/${sound}.wav`)).toBe(true);
    expect(existsSync(`${ANDROID_RESOURCES}/drawable/${smallIcon}.xml`)).toBe(
      true,
    );
  });

  it("copies the ring's sound into the iOS app", async () => {
    const { notifier, notifee } = setUpNotifier('ios');
    await notifier.startRing(RING);

    const { sound } = notifee.listDisplayed()[0]!.ios!;
    expect(xcodeProject).toContain(`${sound} in Resources`);
  });

  it.each([
    ...new Set(Object.values(typography).map(style => style.fontFamily)),
  ])('copies and registers the font %s on iOS', fontFamily => {
    expect(xcodeProject).toContain(`${fontFamily}.ttf in Resources`);
    expect(readFileSync('ios/Waylight/Info.plist', 'utf8')).toContain(
      `${fontFamily}.ttf`,
    );
  });
});

describe('release settings', () => {
  function checkSettings(platform: string, settings: string) {
    const directory = mkdtempSync(path.join(tmpdir(), 'waylight-'));
    const settingsFile = path.join(directory, '.env');
    writeFileSync(settingsFile, settings);
    const result = spawnSync(
      process.execPath,
      ['scripts/check-release-settings.js', platform],
      {
        env: { ENVFILE: settingsFile },
        encoding: 'utf8',
      },
    );
    rmSync(directory, { recursive: true });
    return result;
  }

  it("accepts an HTTPS address with the platform's licence", () => {
    const { status } = checkSettings(
      'ios',
      'API_URL=https://api.waylight.test\nGEOLOCATION_LICENSE_IOS=key',
    );

    expect(status).toBe(0);
  });

  it.each(['', 'API_URL=http://api.waylight.test', 'API_URL=https://'])(
    'refuses the address in %j',
    setting => {
      expect(
        checkSettings('ios', `${setting}\nGEOLOCATION_LICENSE_IOS=key`),
      ).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('API_URL'),
      });
    },
  );

  it("names the platform's missing licence", () => {
    const settings =
      'API_URL=https://api.waylight.test\nGEOLOCATION_LICENSE_ANDROID=\nGEOLOCATION_LICENSE_IOS=key';

    expect(checkSettings('android', settings)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('GEOLOCATION_LICENSE_ANDROID'),
    });
  });
});
