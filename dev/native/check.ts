// Checks all that can be checked of the phone builds without Android's or Apple's SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundledRoots, checkReadTimeout } from './checkAndroidNetwork';
import { checkAutolinking } from './checkAutolinking';
import { checkCodegen } from './checkCodegen';
import { checkIosVersion } from './checkIosVersion';
import { checkAddressIsRequired, checkReleaseBundle } from './checkReleaseBundle';
import { checkXcodeProject } from './checkXcodeProject';
import { PLATFORMS } from './reactNativeCli';

const outputFolder = mkdtempSync(path.join(tmpdir(), 'lahira-native-'));

try {
  checkXcodeProject();
  console.log('✓ The Xcode project lists our native files and fonts');

  checkIosVersion();
  console.log('✓ The Xcode project has the version in app/package.json');

  checkBundledRoots();
  console.log('✓ The certificates bundled for Android are public roots');

  checkReadTimeout();
  console.log("✓ Android's read time-out outlasts a waiting request");

  checkAutolinking();
  console.log('✓ Autolinking finds every native library on both platforms');

  checkCodegen(outputFolder);
  console.log('✓ Codegen writes the specs of our modules for both platforms');

  checkAddressIsRequired(outputFolder);
  console.log('✓ A release is refused without an HTTPS address');

  for (const platform of PLATFORMS) {
    checkReleaseBundle(platform, outputFolder);
    console.log(`✓ The ${platform} release bundle compiles and holds no development code`);
  }
} finally {
  rmSync(outputFolder, { recursive: true });
}
