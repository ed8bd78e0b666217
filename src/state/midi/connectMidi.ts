// PLACEHOLDER
import type { AppStore, CommandDependencies } from '../rootReducer';

export function connectMidi(_store: AppStore, _dependencies: CommandDependencies): void {}
