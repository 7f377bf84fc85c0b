import { useSelector } from 'react-redux';
import { selectWording } from '../redux/settings';

export const useWording = () => useSelector(selectWording);
