import { createContext } from 'react';
import { useSelector } from 'react-redux';
import { selectCalendar, selectWording } from '../../redux';

export const WordingContext = createContext(null);
export const CalendarContext = createContext(null);

/** Nearly every component needs these, and they seldom change: so one subscribes to the store for all. */
export function Locale({ children }) {
  return (
    <WordingContext value={useSelector(selectWording)}>
      <CalendarContext value={useSelector(selectCalendar)}>{children}</CalendarContext>
    </WordingContext>
  );
}
