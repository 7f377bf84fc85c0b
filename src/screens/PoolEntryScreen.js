import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Awaiting,
  Button,
  GoalSteppers,
  MessageCard,
  Note,
  Page,
  PoolRulesAction,
  PredictionOutcome,
  PredictionsProblem,
  Row,
  Screen,
  Tag,
  Text,
  useCalendar,
  useWording,
} from '../components';
import { paths } from '../feed';
import { scoreText, showsScore } from '../i18n';
import { selectNow } from '../redux/clock';
import { selectHasMatches } from '../redux/feed';
import {
  deletePrediction,
  draftDropped,
  saveDrafts,
  selectDraft,
  selectLockReason,
  selectPoolMatch,
  selectPrediction,
} from '../redux/pool';
import { GUTTER } from '../theme';
import { kickoffOf } from '../time';

function Deadline({ match }) {
  const { t, timeLeft } = useWording();
  const span = useSelector((state) => timeLeft(kickoffOf(match) - selectNow(state)));
  return <Note>{match.awaitingNewTime ? t('pool.noNewTime') : t('pool.locksIn', { span })}</Note>;
}

function Entry({ match }) {
  const { id } = match;
  const dispatch = useDispatch();
  const { t, round, matchLine } = useWording();
  const calendar = useCalendar();
  const lockReason = useSelector((state) => selectLockReason(state, id));
  const saved = useSelector((state) => selectPrediction(state, id));
  // Once locked, only what was saved counts.
  const draft = useSelector((state) => (lockReason ? undefined : selectDraft(state, id)));
  const [isEditChosen, setEditChosen] = useState(false);
  const isEditing = !lockReason && (isEditChosen || !saved || Boolean(draft));
  const named = { match: matchLine(match, t('match.versus')) };

  const thenStopEditing = (thunk) => async () => (await dispatch(thunk)) && setEditChosen(false);
  function discard() {
    dispatch(draftDropped(id));
    setEditChosen(false);
  }

  return (
    <>
      <Row style={styles.entry}>
        <View style={styles.top}>
          <Text variant="figure" tone="muted" style={styles.fill}>
            {`${round(match)} · ${calendar.shortDay(match.kickoffUtc)} · ${calendar.time(match.kickoffUtc)}`}
          </Text>
          {draft && <Tag kind="warning" title={t('pool.unsaved')} />}
          {saved && !draft && <Tag kind="good" icon="check" title={t('pool.saved')} />}
        </View>
        <GoalSteppers match={match} score={draft ?? saved} disabled={!isEditing} />
        {match.stage !== 'GROUP' && (
          <Text variant="figure" tone="muted">
            {t('pool.knockout')}
          </Text>
        )}
      </Row>
      {saved && lockReason && (
        <Row>
          <PredictionOutcome prediction={saved} />
        </Row>
      )}
      {lockReason ? (
        <MessageCard
          icon="lock"
          title={t(`pool.refusal.${lockReason}`)}
          body={showsScore(match) && matchLine(match)}
        />
      ) : (
        <Deadline match={match} />
      )}
      <View style={styles.buttons}>
        <Button
          title={t('pool.save')}
          label={t(
            'pool.saveLabel',
            draft ? { match: matchLine(match, scoreText(draft.home, draft.away)) } : named,
          )}
          disabled={!draft}
          onPress={thenStopEditing(saveDrafts([id]))}
        />
        {saved && (
          <View style={styles.pair}>
            <Button
              kind="outlined"
              icon="edit-2"
              title={t('pool.edit')}
              label={t('pool.editLabel', named)}
              disabled={Boolean(lockReason) || isEditing}
              onPress={() => setEditChosen(true)}
              style={styles.grow}
            />
            <Button
              kind="outlined"
              tone="danger"
              icon="trash-2"
              title={t('pool.delete')}
              label={t('pool.deleteLabel', named)}
              disabled={Boolean(lockReason)}
              onPress={thenStopEditing(deletePrediction(id))}
              style={styles.grow}
            />
          </View>
        )}
        {(draft || (saved && isEditing)) && (
          <Button
            kind="plain"
            title={t('pool.discard')}
            label={t('pool.discardLabel', named)}
            onPress={discard}
          />
        )}
      </View>
    </>
  );
}

export function PoolEntryScreen({ route }) {
  const { t } = useWording();
  const match = useSelector((state) => selectPoolMatch(state, route.params.id));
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
        {match ? <Entry match={match} /> : missing}
        <Note>{t('pool.staysHere')}</Note>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'column', alignItems: 'stretch', gap: 8, paddingVertical: 16 },
  top: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 22 },
  fill: { flex: 1 },
  buttons: { paddingHorizontal: GUTTER, gap: 10 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  grow: { flexGrow: 1 },
});
