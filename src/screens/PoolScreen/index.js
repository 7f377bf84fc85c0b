import { useState } from 'react';
import { BarAction, Segments, useWording } from '../../components/common';
import { Screen } from '../../components/feed';
import { PoolRulesAction } from '../../components/pool';
import { paths } from '../../feed';
import { Family } from './Family';
import { History } from './History';
import { OpenMatches } from './OpenMatches';

// Naming a page only as it is drawn keeps its modules from running until its segment is opened.
const HistoryPage = () => <History />;
const FamilyPage = () => <Family />;

function Pages() {
  const { t } = useWording();
  const [index, setIndex] = useState(0);
  const segments = [
    { key: 'matches', title: t('pool.matches'), Page: OpenMatches },
    { key: 'history', title: t('pool.history'), Page: HistoryPage },
    { key: 'family', title: t('family.title'), Page: FamilyPage },
  ];
  return <Segments segments={segments} index={index} onIndexChange={setIndex} />;
}

export function PoolScreen({ navigation }) {
  const { t } = useWording();
  const actions = (
    <>
      <PoolRulesAction />
      <BarAction
        icon="settings"
        label={t('screens.Settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen path={paths.matches} actions={actions}>
      <Pages />
    </Screen>
  );
}
