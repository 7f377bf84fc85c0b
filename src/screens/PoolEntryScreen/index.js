import { useSelector } from 'react-redux';
import { MessageCard, Note, Page, useWording } from '../../components/common';
import { Awaiting, Screen } from '../../components/feed';
import { ResultsSoFar } from '../../components/football';
import { PoolRulesAction, PredictionsProblem } from '../../components/pool';
import { paths } from '../../feed';
import { isTooLate } from '../../pool';
import { selectHasMatches, selectLockReason, selectPoolMatch } from '../../redux';
import { Entry } from './Entry';

export function PoolEntryScreen({ route: { params } }) {
  const { t } = useWording();
  const match = useSelector((state) => selectPoolMatch(state, params.id));
  const hasStarted = useSelector((state) => isTooLate(selectLockReason(state, params.id)));
  const hasMatches = useSelector(selectHasMatches);
  const missing = hasMatches ? (
    <MessageCard title={t('pool.refusal.unknown')} />
  ) : (
    <Awaiting path={paths.matches} />
  );
  return (
    <Screen path={paths.matches} canRefresh={false} actions={<PoolRulesAction />}>
      <Page>
        <PredictionsProblem />
        {match ? <Entry key={match.id} match={match} /> : missing}
        {match && !hasStarted && <ResultsSoFar match={match} />}
        <Note>{t('pool.staysHere')}</Note>
      </Page>
    </Screen>
  );
}
