import { useStore } from 'zustand';
import { useServices } from '../providers/ServicesContext';
import type { Schema } from '../services/apiTypes';
import { countDaysBetween } from '../utils/dates';
import { useCentreFormat } from './useCentreFormat';

const RECENT_DAY_COUNT = 7;
const MAX_STORED_DISMISSALS = 50;

/** The level that the student has just completed in `pathway`, until the user dismisses it. */
export function useRecentCompletion(studentId: string, pathway: Schema<'PathwayProgress'>) {
  const { preferencesStore } = useServices();
  const { today } = useCentreFormat();
  const dismissedKeys = useStore(preferencesStore, (state) => state.dismissedCompletionKeys);
  const doneCount = pathway.levels.filter(({ state }) => state === 'done').length;
  const level = pathway.levels[doneCount - 1];
  if (!level?.completedAt || countDaysBetween(level.completedAt, today) > RECENT_DAY_COUNT) {
    return null;
  }

  const key = `${studentId}:${level.id}`;
  const dismiss = () =>
    preferencesStore.setState({
      dismissedCompletionKeys: [...dismissedKeys, key].slice(-MAX_STORED_DISMISSALS),
    });
  return dismissedKeys.includes(key)
    ? null
    : { level, nextLevel: pathway.levels[doneCount], dismiss };
}
