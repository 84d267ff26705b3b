import { useTranslation } from 'react-i18next';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import type { Schema } from '../../services/apiTypes';
import { formatClassName } from '../../utils/formatClassName';

export function useAnnouncementText({
  programName,
  levelName,
  publishedAt,
}: Schema<'Announcement'>) {
  const { t } = useTranslation('announcements');
  const { formatRelativeDate, formatTime, getLocalDate } = useCentreFormat();
  return {
    audience:
      programName && levelName
        ? formatClassName(programName, levelName)
        : (programName ?? t('everyone')),
    date: formatRelativeDate(getLocalDate(publishedAt), 'long'),
    time: formatTime(publishedAt),
  };
}
