import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, MessageCard, Row, Text, useCalendar, useWording } from '../../components/common';
import { GoalSteppers, PredictionOutcome, SaveState, ScoreInputs } from '../../components/pool';
import { showsScore } from '../../i18n';
import { pickLine } from '../../i18n/poolWording';
import {
  deletePrediction,
  draftDropped,
  saveDrafts,
  selectDraft,
  selectLockReason,
  selectPrediction,
  selectSetAside,
} from '../../redux/pool';
import { GUTTER } from '../../theme';
import { Deadline } from './Deadline';

export function Entry({ match }) {
  const { id } = match;
  const dispatch = useDispatch();
  const wording = useWording();
  const { t, round, matchLine } = wording;
  const calendar = useCalendar();
  const lockReason = useSelector((state) => selectLockReason(state, id));
  const saved = useSelector((state) => selectPrediction(state, id));
  const lockedIn = useSelector((state) => lockReason && (saved ?? selectSetAside(state, id)));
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
        <Text variant="label" tone="muted">
          {`${round(match)} · ${calendar.shortDay(match.kickoffUtc)} · ${calendar.time(match.kickoffUtc)}`}
        </Text>
        <View style={styles.top}>
          <View style={styles.when}>
            {!lockReason && !match.awaitingNewTime && <Deadline match={match} />}
          </View>
          <View style={styles.state}>
            <SaveState draft={draft} saved={saved} />
          </View>
        </View>
        {lockReason ? (
          <GoalSteppers match={match} score={saved} disabled />
        ) : (
          <ScoreInputs match={match} score={draft ?? saved} disabled={!isEditing} />
        )}
      </Row>
      {lockedIn && (
        <Row>
          <PredictionOutcome prediction={lockedIn} />
        </Row>
      )}
      {lockReason && (
        <MessageCard
          icon="lock"
          title={t(`pool.refusal.${lockReason}`)}
          body={showsScore(match) && matchLine(match)}
        />
      )}
      <View style={[styles.buttons, !lockReason && styles.spaced]}>
        <Button
          title={t('pool.save')}
          label={t('pool.saveLabel', draft ? { match: pickLine({ ...match, ...draft }, wording) } : named)}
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

const styles = StyleSheet.create({
  entry: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  top: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 22 },
  when: { flex: 1 },
  // As wide with a tag as without, so that the line beside it wraps the same.
  state: { width: '32%', alignItems: 'flex-end' },
  buttons: { paddingHorizontal: GUTTER, gap: 10 },
  spaced: { paddingTop: GUTTER },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  grow: { flexGrow: 1 },
});
