import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Babel writes the value in, and metro.config.js refuses a release without one.
declare const process: { env: { LAHIRA_API_URL: string } };

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string };
}

const DEV_API_PORT = 4000;

/** A debug build talks to the computer that serves its JavaScript. */
export function findApiUrl(): string {
  if (__DEV__) {
    const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
    return `http://${new URL(scriptURL).hostname}:${DEV_API_PORT}`;
  }
  return process.env.LAHIRA_API_URL;
}
