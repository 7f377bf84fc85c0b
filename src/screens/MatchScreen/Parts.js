import { useState } from 'react';
import { isStillToPlay } from '../../../contract';
import { SegmentBar, useWording } from '../../components/common';
import { Awaiting } from '../../components/feed';
import { paths } from '../../feed';
import { Lineups } from './Lineups';
import { Preview } from './Preview';
import { Statistics } from './Statistics';
import { Timeline } from './Timeline';

const PARTS = { timeline: Timeline, statistics: Statistics, lineups: Lineups };

/** The segments under the header. Until kickoff, a preview has the timeline's place. */
export function Parts({ match, detail }) {
  const { t } = useWording();
  const [index, setIndex] = useState(0);
  const isBeforeKickoff = isStillToPlay(match) || match.status === 'AWAITING_KICKOFF';
  const keys = [isBeforeKickoff ? 'preview' : 'timeline', 'statistics', 'lineups'];

  function renderPart(key) {
    if (key === 'preview') return <Preview match={match} />;
    if (!detail) return <Awaiting path={paths.match(match.id)} />;
    const Part = PARTS[key];
    return <Part match={match} detail={detail} />;
  }

  return (
    <>
      <SegmentBar
        segments={keys.map((key) => ({ key, title: t(`match.${key}`) }))}
        index={index}
        onIndexChange={setIndex}
      />
      {renderPart(keys[index])}
    </>
  );
}
