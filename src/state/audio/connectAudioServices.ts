// PLACEHOLDER
import type { AppStore, CommandDependencies } from '../rootReducer';

export function connectAudioServices(_store: AppStore, _dependencies: CommandDependencies): void {}
