import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Heading, useWording } from '../../../components/common';
import { FeedList } from '../../../components/feed';
import { StorageProblem, useFamily } from '../../../components/pool';
import { paths } from '../../../feed';
import {
  loadFamily,
  removePlayer,
  selectFamilyProblem,
  selectOtherPlayerCount,
  selectRevealedIds,
  startFamilyAfresh,
} from '../../../redux';
import { Exchange } from './Exchange';
import { PlayerDialog } from './PlayerDialog';
import { RankingHeader } from './RankingHeader';
import { RankingRow } from './RankingRow';
import { RevealedMatch } from './RevealedMatch';

const NOTHING = [];

/** The family pool: sending and pasting picks, the ranking, and everyone's picks for the locked matches. */
export const Family = memo(function Family() {
  const dispatch = useDispatch();
  const { t } = useWording();
  const list = useRef(null);
  const isLoaded = useFamily();
  const problem = useSelector(selectFamilyProblem);
  const otherCount = useSelector(selectOtherPlayerCount);
  const hasOthers = otherCount > 0;
  const [round, setRound] = useState(null);
  const [openId, setOpenId] = useState(null);
  const [renamedId, setRenamedId] = useState(null);
  const matchIds = useSelector((state) => selectRevealedIds(state, round));

  const items = useMemo(
    () => [
      // A row is a place and not a player, so that a goal redraws rows and never the list.
      ...Array.from({ length: otherCount + 1 }, (_, place) => ({ key: `place ${place}`, place })),
      ...(matchIds.length > 0 ? [{ key: 'locked matches' }] : []),
      ...matchIds.map((matchId) => ({ key: `match ${matchId}`, matchId })),
    ],
    [otherCount, matchIds],
  );

  // The form is at the top, where the keyboard cannot cover it.
  function rename(id) {
    setOpenId(null);
    setRenamedId(id);
    list.current.scrollToOffset({ offset: 0 });
  }

  function remove(id) {
    if (renamedId === id) setRenamedId(null);
    dispatch(removePlayer(id));
  }

  const renderItem = useCallback(
    ({ item: { place, matchId } }) => {
      if (place !== undefined) return <RankingRow place={place} round={round} onPress={setOpenId} />;
      return matchId ? <RevealedMatch id={matchId} /> : <Heading title={t('family.everyonesPicks')} />;
    },
    [round, t],
  );

  const header = useMemo(
    () => (
      <>
        <Exchange renamedId={renamedId} onRename={setRenamedId} />
        {hasOthers && <RankingHeader round={round} onChooseRound={setRound} />}
      </>
    ),
    [renamedId, hasOthers, round],
  );

  if (!isLoaded) return null;
  if (problem) {
    return (
      <StorageProblem
        title={t('family.problem')}
        problem={problem}
        onRetry={() => dispatch(loadFamily())}
        onStartAfresh={() => dispatch(startFamilyAfresh())}
      />
    );
  }
  return (
    <>
      <FeedList
        ref={list}
        testID="family"
        path={paths.matches}
        data={hasOthers ? items : NOTHING}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        ListHeaderComponent={header}
        windowSize={2}
        empty={{ icon: 'users', title: t('family.empty'), body: t('family.emptyHint') }}
      />
      {openId && (
        <PlayerDialog
          id={openId}
          round={round}
          onRename={() => rename(openId)}
          onRemove={() => remove(openId)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
});
