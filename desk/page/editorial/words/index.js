import { useWords } from '../../words/context.js';
import { english } from './english.js';
import { spanish } from './spanish.js';

export const useEditorialWords = () => (useWords().words.code === 'es' ? spanish : english);

/** Gives a function from a team's id to its name in the editor's language. */
export function useTeamName(teams) {
  const { words } = useWords();
  return (id) => words.teams[id.toUpperCase()] ?? teams.get(id)?.name ?? id;
}
