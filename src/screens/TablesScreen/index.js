import { useState } from 'react';
import { Segments, useWording } from '../../components/common';
import { Screen } from '../../components/feed';
import { paths } from '../../feed';
import { Bracket } from './Bracket';
import { Groups } from './Groups';
import { Scorers } from './Scorers';

const SEGMENTS = [
  { key: 'groups', Page: Groups, path: paths.standings },
  { key: 'scorers', Page: Scorers, path: paths.scorers },
  { key: 'bracket', Page: Bracket, path: paths.matches, scrollsSideways: true },
];

export function TablesScreen() {
  const { t } = useWording();
  const [index, setIndex] = useState(0);
  const segments = SEGMENTS.map((segment) => ({ ...segment, title: t(`tables.${segment.key}`) }));
  return (
    <Screen path={SEGMENTS[index].path}>
      <Segments segments={segments} index={index} onIndexChange={setIndex} />
    </Screen>
  );
}
