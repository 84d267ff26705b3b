import { endOfDay, format, parseISO, startOfDay } from 'date-fns';

// Native pickers take a Date and show it in the phone's timezone. Noon is the same calendar day
// under any daylight-saving shift, including one that the picker and JavaScript disagree on.

export function toPickerDate(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}

export function toPickerMinimum(calendarDate: string | undefined): Date | undefined {
  return calendarDate ? startOfDay(toPickerDate(calendarDate)) : undefined;
}

export function toPickerMaximum(calendarDate: string): Date {
  return endOfDay(toPickerDate(calendarDate));
}

export function toCalendarDate(pickerDate: Date): string {
  return format(pickerDate, 'yyyy-MM-dd');
}
