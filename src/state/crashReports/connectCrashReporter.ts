// PLACEHOLDER
import type { AppStore, CommandDependencies } from '../rootReducer';

export function connectCrashReporter(_store: AppStore, _dependencies: CommandDependencies): void {}
