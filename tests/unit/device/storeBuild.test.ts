/** Generates the iOS and Android projects from app.json, in a temporary folder, and reads what came out. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const ROOT = resolve(__dirname, '../../..');
const IOS = 'ios/SingingPracticeJournal';
const ANDROID = 'android/app/src/main';

const project = mkdtempSync(join(tmpdir(), 'store-build-'));
const generated = (path: string) => readFileSync(join(project, path), 'utf8');

function prebuild(...options: string[]) {
  const template = join(ROOT, 'node_modules/expo/template.tgz');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', template, ...options],
    {
      cwd: project,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}

beforeAll(() => {
  // Scaling the images is slow, and changes nothing that is checked here.
  const withoutImages = (_key: string, value: unknown) =>
    typeof value === 'string' && value.endsWith('.png') ? undefined : value;
  writeFileSync(join(project, 'app.json'), JSON.stringify(require(join(ROOT, 'app.json')), withoutImages));
  for (const name of ['package.json', 'plugins'])
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  prebuild();
});

afterAll(() => rmSync(project, { recursive: true }));

test('iOS asks for the microphone only, goes on in the background only for audio, and has no push', () => {
  const plist = generated(`${IOS}/Info.plist`);
  expect(plist.match(/\w+UsageDescription/g)).toEqual(['NSMicrophoneUsageDescription']);
  expect(plist).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/);
  expect(plist).not.toContain('UIFileSharingEnabled');
  expect(generated(`${IOS}/SingingPracticeJournal.entitlements`)).not.toContain('<key>');
});

test('iOS excludes the journal from backups at launch, once however often the project is generated', () => {
  prebuild('--platform', 'ios', '--no-clean');
  const delegate = generated(`${IOS}/AppDelegate.swift`);
  expect(delegate).toMatch(
    /didFinishLaunchingWithOptions[^}]+documentDirectory, \.applicationSupportDirectory[^}]+isExcludedFromBackup = true/,
  );
  expect(delegate.match(/isExcludedFromBackup/g)).toHaveLength(1);
});

test('the Android manifest keeps only the permissions in use, and runs no audio service', () => {
  const manifest = generated(`${ANDROID}/AndroidManifest.xml`);
  const kept = manifest
    .match(/<uses-permission[^>]+>/g)!
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /name="[\w.]+\.(\w+)"/.exec(tag)![1]);
  expect(kept.sort()).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(manifest).not.toContain('<service');
});

test('Android drops the install-referrer permission that expo-application’s Play library asks for', () => {
  expect(generated(`${ANDROID}/AndroidManifest.xml`)).toContain(
    'finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE" tools:node="remove"',
  );
});

test.each(['cloud-backup', 'device-transfer'])('Android excludes the journal from %s', (section) => {
  const manifest = generated(`${ANDROID}/AndroidManifest.xml`);
  expect(manifest).toContain('android:allowBackup="false"');
  const [, name] = /android:dataExtractionRules="@xml\/(\w+)"/.exec(manifest)!;
  const [, rules] = generated(`${ANDROID}/res/xml/${name}.xml`).split(new RegExp(`</?${section}>`));
  for (const domain of ['root', 'file', 'database'])
    expect(rules).toContain(`<exclude domain="${domain}" path="." />`);
});
