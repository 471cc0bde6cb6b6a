import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppSelector } from '../../hooks/useStore';
import { useTimeZone } from '../../hooks/useTimeZone';
import { selectNamedAppointments } from '../../store/connectionSelectors';
import { formatRelativeDay, formatTime } from '../../utils/dateTime';
import { listReminders } from '../../utils/reminders';

interface UpcomingRemindersProps {
  leadMinutes: number[];
}

const VISIBLE_REMINDER_COUNT = 3;

export function UpcomingReminders({ leadMinutes }: UpcomingRemindersProps) {
  const timeZone = useTimeZone();
  const appointments = useAppSelector(selectNamedAppointments);
  const reminders = listReminders(appointments, { leadMinutes, timeZone, now: Date.now() });

  return (
    <>
      <SectionHeader title="Next reminders" />
      <ListCard>
        {reminders.length === 0 && (
          <ListRow
            icon="bell-sleep-outline"
            title="Nothing to remind you of yet"
            subtitle="Each confirmed appointment gets its reminders automatically."
          />
        )}
        {reminders.slice(0, VISIBLE_REMINDER_COUNT).map(({ id, title, body, timestamp }) => (
          <ListRow
            key={id}
            icon="bell-ring-outline"
            title={title}
            subtitle={body}
            value={`${formatRelativeDay(timestamp, timeZone)}\n${formatTime(timestamp, timeZone)}`}
          />
        ))}
      </ListCard>
    </>
  );
}
