import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** `performance.now()` will not do: on Android it stops while the phone sleeps. */
export interface Spec extends TurboModule {
  getMilliseconds(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Uptime');
