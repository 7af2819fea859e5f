import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
  clearSecrets(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Keystore');
