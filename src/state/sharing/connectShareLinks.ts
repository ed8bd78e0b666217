// PLACEHOLDER
import type { AppStore, CommandDependencies } from '../rootReducer';

export function connectShareLinks(_store: AppStore, _dependencies: CommandDependencies): void {}
