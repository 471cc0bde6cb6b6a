import { NoticeBanner } from '../../components/NoticeBanner';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatDayAndTime } from '../../utils/dateTime';
import { summarizeAnswers } from '../analysis/refine/questions';
import type { ConsultationSession } from './useConsultation';

interface StudioRequestNoticeProps {
  session: ConsultationSession;
}

/** What a visitor chose on the studio page. */
export function StudioRequestNotice({ session }: StudioRequestNoticeProps) {
  const { appointment, chosenSource, progress } = session;
  const timeZone = useTimeZone();
  const time = appointment && formatDayAndTime(appointment.start, timeZone);
  const choices = [chosenSource?.name, summarizeAnswers(progress.answers)].filter(Boolean);
  return (
    <NoticeBanner
      icon="web"
      title={['Booked online', time].filter(Boolean).join(' · ')}
      message={choices.length > 0 ? `Asked for: ${choices.join(' · ')}` : 'No preferences given'}
    />
  );
}
