import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to false if the user has denied access. On iOS, the first call shows the prompt. */
  checkAccess(): Promise<boolean>;
  /** Android delivers multicast packets only while the lock is held. */
  setMulticastLockHeld(isHeld: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LocalNetwork');
