import { useMemo, useState } from 'react';
import { useMembership } from '../../providers/MembershipContext';
import type { Schema } from '../../services/apiTypes';
import { groupEntriesByDate, listEntryStudents } from '../../utils/scheduleEntries';

/** Filters on the phone, so that it works offline. `chipProps` is null with fewer than 2 students. */
export function useStudentFilter(entries: Schema<'ScheduleEntry'>[]) {
  const { timezone } = useMembership().centre;
  const [chosenId, setChosenId] = useState<string | null>(null);
  const students = useMemo(() => listEntryStudents(entries), [entries]);
  const selectedId = students.some((student) => student.id === chosenId) ? chosenId : null;

  const entriesByDate = useMemo(
    () =>
      groupEntriesByDate(
        entries.filter((entry) => selectedId === null || entry.student.id === selectedId),
        timezone,
      ),
    [entries, selectedId, timezone],
  );
  const chipProps = {
    students,
    selectedId,
    onSelect: setChosenId,
    onSelectAll: () => setChosenId(null),
  };
  return { entriesByDate, chipProps: students.length > 1 ? chipProps : null };
}
