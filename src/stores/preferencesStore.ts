import type { KeyValueStorage } from '../services/deviceInterfaces';
import { createPersistedStore } from './createPersistedStore';

export type Appearance = 'system' | 'light' | 'dark';

interface PreferencesState {
  appearance: Appearance;
  hasSeenIntroduction: boolean;
  isCrashReportingEnabled: boolean;
  hasAnsweredPushPrompt: boolean;
  areRemindersEnabled: boolean;
  reminderLeadMinutes: number;
  /** `studentId:levelId` of each level-completed card that the user has closed. */
  dismissedCompletionKeys: string[];
}

export function createPreferencesStore(storage: KeyValueStorage) {
  return createPersistedStore<PreferencesState>(storage, 'preferences', {
    appearance: 'system',
    hasSeenIntroduction: false,
    isCrashReportingEnabled: true,
    hasAnsweredPushPrompt: false,
    areRemindersEnabled: false,
    reminderLeadMinutes: 60,
    dismissedCompletionKeys: [],
  });
}
