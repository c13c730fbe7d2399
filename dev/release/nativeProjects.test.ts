import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { MOBILE_DIRECTORY, runExpo } from './runExpo';

const NODE_MODULES_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../node_modules');

let projectDirectory;

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'lotbook-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/theme']) {
    cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(NODE_MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'), 'junction');
  const templatePath = path.join(NODE_MODULES_DIRECTORY, 'expo/template.tgz');
  runExpo(projectDirectory, ['prebuild', '--no-install', '--template', templatePath]);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readProjectFile(filePath) {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readAndroidXml(filePath) {
  return XML.parseXMLAsync(readProjectFile(`android/app/src/main/${filePath}`));
}

function listAttributes(elements) {
  return elements.map((element) => element.$);
}

describe('the generated Android project', () => {
  let application;
  let permissions;

  beforeAll(async () => {
    const { manifest } = await readAndroidXml('AndroidManifest.xml');
    application = manifest.application[0];
    permissions = listAttributes(manifest['uses-permission']);
  });

  it('has the release application ID', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(
      "applicationId 'com.lotbook.app'",
    );
  });

  it('disables backup and refers to the data extraction rules', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async (section) => {
    const rules = await readAndroidXml('res/xml/data_extraction_rules.xml');

    expect(listAttributes(rules['data-extraction-rules'][section][0].exclude)).toEqual([
      { domain: 'root', path: '.' },
      { domain: 'file', path: '.' },
      { domain: 'database', path: '.' },
      { domain: 'sharedpref', path: '.' },
      { domain: 'external', path: '.' },
    ]);
  });

  it('disables Firebase Messaging registration', () => {
    expect(listAttributes(application['meta-data'])).toContainEqual({
      'android:name': 'firebase_messaging_auto_init_enabled',
      'android:value': 'false',
    });
  });

  it('declares only the network, exact alarm and vibration permissions', () => {
    expect(permissions.filter((permission) => permission['tools:node'] !== 'remove')).toEqual([
      { 'android:name': 'android.permission.INTERNET' },
      { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM' },
      { 'android:name': 'android.permission.VIBRATE' },
    ]);
  });

  it.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from library manifests', (name) => {
    expect(permissions).toContainEqual(
      expect.objectContaining({ 'android:name': name, 'tools:node': 'remove' }),
    );
  });

  it('raises the AsyncStorage limit to 1,024 MB', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=1024$/m,
    );
  });

  it.each([
    ['icon', '@drawable/notification_icon'],
    ['color', '@color/notification_icon_color'],
  ])('sets the notification %s', (name, resource) => {
    expect(listAttributes(application['meta-data'])).toContainEqual({
      'android:name': `expo.modules.notifications.default_notification_${name}`,
      'android:resource': resource,
    });
  });

  it.each([
    ['values', '#f5f7fa'],
    ['values-night', '#080a0f'],
  ])('sets the splash background in %s to %s', async (directory, color) => {
    const { resources } = await readAndroidXml(`res/${directory}/colors.xml`);

    expect(resources.color).toContainEqual({ $: { name: 'splashscreen_background' }, _: color });
  });

  it.each([
    'mipmap-xxxhdpi/ic_launcher_background.webp',
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('contains %s', (imagePath) => {
    expect(existsSync(path.join(projectDirectory, 'android/app/src/main/res', imagePath))).toBe(
      true,
    );
  });
});

describe('the generated iOS project', () => {
  let infoPlist;

  beforeAll(() => {
    infoPlist = plist.parse(readProjectFile('ios/Lotbook/Info.plist'));
  });

  it('has the release bundle identifier', () => {
    expect(readProjectFile('ios/Lotbook.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.lotbook\.app"?;/,
    );
  });

  it('has no push, iCloud or other entitlement', () => {
    expect(plist.parse(readProjectFile('ios/Lotbook/Lotbook.entitlements'))).toEqual({});
  });

  it('excludes AsyncStorage from iCloud backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('follows the system theme', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('refuses plain HTTP', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('declares no background mode and no access to personal data', () => {
    expect(
      Object.keys(infoPlist).filter((key) => /BackgroundModes|UsageDescription/.test(key)),
    ).toEqual([]);
  });
});
