// PLACEHOLDER
import type { AppStore, CommandDependencies } from '../rootReducer';

export function connectOfflineCache(_store: AppStore, _dependencies: CommandDependencies): void {}
