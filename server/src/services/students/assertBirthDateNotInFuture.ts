import { AppError } from '../../models/AppError.js';
import { getLocalDate } from '../../rules/calendar.js';

export function assertBirthDateNotInFuture(birthDate: string, now: Date, timezone: string): void {
  const today = getLocalDate(now, timezone);
  if (birthDate > today) {
    throw new AppError('invalid_input', 'Invalid body', [
      { path: 'birthDate', message: `birthDate must not be after ${today}` },
    ]);
  }
}
