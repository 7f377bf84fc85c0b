import { useSelector } from 'react-redux';
import { selectToday } from '../../redux';
import { useCalendar } from './useCalendar';

/** Words an instant as its time, with its date unless that is today. */
export function useWhen() {
  const calendar = useCalendar();
  const today = useSelector(selectToday);
  return (instant) =>
    calendar.day(instant) === today
      ? calendar.time(instant)
      : `${calendar.shortDay(instant)} ${calendar.time(instant)}`;
}
