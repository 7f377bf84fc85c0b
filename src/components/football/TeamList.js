import { useMemo, useState } from 'react';
import { paths } from '../../feed';
import { useWording } from '../common/useWording';
import { FeedList } from '../feed/FeedList';
import { useAnswer } from '../feed/useAnswer';

/** Every team, in the alphabetical order of the fan's language. */
export function TeamList(props) {
  const { t, byTeamName } = useWording();
  const teams = useAnswer(paths.teams);
  const sorted = useMemo(
    () => teams && [...teams].sort((a, b) => byTeamName(a.id, b.id)),
    [teams, byTeamName],
  );
  // Opening draws little more than a screenful, and the rest follows once the fan scrolls.
  const [hasScrolled, setScrolled] = useState(false);
  return (
    <FeedList
      testID="teams"
      path={paths.teams}
      data={sorted}
      initialNumToRender={14}
      windowSize={hasScrolled ? 7 : 2}
      onScroll={() => setScrolled(true)}
      empty={{ icon: 'flag', title: t('team.none') }}
      {...props}
    />
  );
}
