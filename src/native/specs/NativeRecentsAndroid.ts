import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Codegen requires the name `Spec`. RecentsModule.kt implements it. */
interface Spec extends TurboModule {
  setSnapshotHidden(isHidden: boolean): void;
}

/** Null on iOS. */
export const NativeRecents = TurboModuleRegistry.get<Spec>('RecentsAndroid');
