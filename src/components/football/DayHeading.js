import { useSelector } from 'react-redux';
import { selectToday } from '../../redux';
import { Heading } from '../common/Heading';
import { useCalendar } from '../common/useCalendar';
import { useWording } from '../common/useWording';

/** Heads the matches of the local day that `instant` falls on. */
export function DayHeading({ instant, ...props }) {
  const { t } = useWording();
  const calendar = useCalendar();
  const isToday = useSelector((state) => selectToday(state) === calendar.day(instant));
  const day = calendar.longDay(instant);
  return (
    <Heading
      title={isToday ? `${t('common.today')} · ${day}` : day}
      tone={isToday ? 'primary' : 'muted'}
      {...props}
    />
  );
}

/** Matches in kickoff order as list items: `{key, instant}` for a day, then `{key, id}` for each of its matches. */
export function itemsByDay(matches, calendar) {
  const items = [];
  let heading;
  for (const { id, kickoffUtc } of matches) {
    const day = calendar.day(kickoffUtc);
    if (heading?.key !== day) items.push((heading = { key: day, instant: kickoffUtc }));
    items.push({ key: id, id });
  }
  return items;
}
