import { useSelector } from 'react-redux';
import { selectCalendar } from '../redux/settings';

export const useCalendar = () => useSelector(selectCalendar);
