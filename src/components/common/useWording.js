import { useContext } from 'react';
import { WordingContext } from './Locale';

export const useWording = () => useContext(WordingContext);
