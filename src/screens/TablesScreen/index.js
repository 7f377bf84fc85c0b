import { useState } from 'react';
import { Segments, useWording } from '../../components/common';
import { Screen } from '../../components/feed';
import { paths } from '../../feed';
import { Bracket } from './Bracket';
import { Groups } from './Groups';
import { Scorers } from './Scorers';
import { useOpeningMatch } from './useOpeningMatch';

const SEGMENTS = [
  { key: 'groups', Page: Groups, path: paths.standings },
  { key: 'scorers', Page: Scorers, path: paths.scorers },
  { key: 'bracket', Page: Bracket, path: paths.matches, scrollsSideways: true },
];
const [GROUPS, , BRACKET] = SEGMENTS.keys();

export function TablesScreen() {
  const { t } = useWording();
  const opening = useOpeningMatch();
  const [choice, setChoice] = useState();
  const openingIndex = opening && opening.stage !== 'GROUP' ? BRACKET : GROUPS;
  const index = choice && (choice.opening ?? opening) === opening ? choice.index : openingIndex;
  const segments = SEGMENTS.map((segment) => ({ ...segment, title: t(`tables.${segment.key}`) }));
  return (
    <Screen path={SEGMENTS[index].path}>
      <Segments
        key={opening?.id}
        segments={segments}
        index={index}
        onIndexChange={(chosen) => setChoice({ opening, index: chosen })}
        pageProps={{ opening }}
      />
    </Screen>
  );
}
