import { createContext } from 'preact';
import { useContext } from 'preact/hooks';

export const Words = createContext();

/** `{ words, say }`: the catalogue, and what `wordingFor` makes of it. */
export const useWords = () => useContext(Words);
