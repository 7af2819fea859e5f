/** The part that we use. The package ships no types. */
declare module 'xcode' {
  interface BuildPhase {
    files: { value: string }[];
  }

  interface Project {
    parseSync(): Project;
    pbxSourcesBuildPhaseObj(): BuildPhase;
    pbxResourcesBuildPhaseObj(): BuildPhase;
    pbxBuildFileSection(): Record<string, { fileRef: string }>;
    pbxFileReferenceSection(): Record<string, { path: string }>;
  }

  export function project(file: string): Project;
}
