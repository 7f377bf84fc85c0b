import { useContext } from 'react';
import { CalendarContext } from './Locale';

export const useCalendar = () => useContext(CalendarContext);
