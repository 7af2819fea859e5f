import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { project } from 'xcode';
import { APP } from './reactNativeCli';

const IOS = path.join(APP, 'ios');
const OUR_FOLDERS = ['Lahira', '../src/assets/fonts'];

/** Build settings name the first two, and macOS makes the third. */
const IN_NO_BUILD_PHASE = ['Info.plist', 'Lahira.entitlements', '.DS_Store'];

/** Xcode builds only the files that its project lists, and fails on one that is gone. */
export function checkXcodeProject(): void {
  assert.deepEqual(filesInProject().sort(), filesOnDisk().sort());
}

function filesOnDisk(): string[] {
  return OUR_FOLDERS.flatMap((folder) =>
    readdirSync(path.join(IOS, folder))
      .filter((name) => !IN_NO_BUILD_PHASE.includes(name))
      .map((name) => `${folder}/${name}`),
  );
}

function filesInProject(): string[] {
  const xcode = project(path.join(IOS, 'Lahira.xcodeproj/project.pbxproj')).parseSync();
  const entries = [
    ...xcode.pbxSourcesBuildPhaseObj().files,
    ...xcode.pbxResourcesBuildPhaseObj().files,
  ];

  return entries.map(({ value: id }) => {
    const buildFile = xcode.pbxBuildFileSection()[id];
    const file = buildFile && xcode.pbxFileReferenceSection()[buildFile.fileRef];
    assert.ok(file, `The Xcode project builds ${id}, which leads to no file.`);
    return file.path.replaceAll('"', '');
  });
}
