// PLACEHOLDER
import type { AppStore, CommandDependencies } from '../rootReducer';

export function connectLink(_store: AppStore, _dependencies: CommandDependencies): void {}
