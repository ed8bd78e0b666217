// PLACEHOLDER
import type { AppStore } from '../../state/rootReducer';

export function connectLanguage(_store: AppStore, _languageTags: string[]): void {}
