import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Heading, Icon, Row, Tag, Text, useCalendar, useWording } from '../../components/common';
import { Crest, Scoreline } from '../../components/football';
import { MatchPicks, PredictionOutcome, ScoreInputs, useFamily } from '../../components/pool';
import { pickLine } from '../../i18n/poolWording';
import { isTooLate } from '../../pool';
import {
  deletePrediction,
  draftDropped,
  saveDrafts,
  selectDraft,
  selectLockReason,
  selectNow,
  selectOtherPlayerCount,
  selectPrediction,
  selectSetAside,
  selectShownMatch,
} from '../../redux';
import { GUTTER } from '../../theme';
import { kickoffOf } from '../../time';

function Deadline({ match }) {
  const { t, timeLeft } = useWording();
  const span = useSelector((state) => timeLeft(kickoffOf(match) - selectNow(state)));
  return (
    <Text variant="figure" tone="muted" style={styles.centred}>
      {t('pool.locksIn', { span })}
    </Text>
  );
}

function Team({ match, side }) {
  return (
    <View style={styles.team}>
      <Crest teamId={match[`${side}TeamId`]} size={40} />
      <Text variant="title" style={styles.centred}>
        {useWording().side(match, side)}
      </Text>
    </View>
  );
}

function FamilyPicks({ id }) {
  const { t } = useWording();
  useFamily();
  if (useSelector(selectOtherPlayerCount) === 0) return null;
  return (
    <>
      <Heading title={t('family.everyonesPicks')} />
      <MatchPicks id={id} />
    </>
  );
}

/** The match, why it is locked, and the picks for it. */
function Locked({ match, reason }) {
  const { t } = useWording();
  const shown = useSelector((state) => selectShownMatch(state, match.id)) ?? match;
  const prediction = useSelector(
    (state) => selectPrediction(state, match.id) ?? selectSetAside(state, match.id),
  );
  return (
    <>
      <Row style={styles.card}>
        <Scoreline match={shown} />
      </Row>
      <Row>
        <Icon name="lock" size={18} />
        <Text variant="figure" style={styles.fill}>
          {t(`pool.refusal.${reason}`)}
        </Text>
      </Row>
      {prediction && (
        <Row>
          <PredictionOutcome prediction={prediction} />
        </Row>
      )}
      {isTooLate(reason) && <FamilyPicks id={match.id} />}
    </>
  );
}

export function Entry({ match }) {
  const { id } = match;
  const dispatch = useDispatch();
  const wording = useWording();
  const { t, round, matchLine } = wording;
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
      <View style={styles.top}>
        <Text variant="label" tone="muted" style={styles.fill}>
          {`${round(match)} · ${calendar.shortDay(match.kickoffUtc)} · ${calendar.time(match.kickoffUtc)}`}
        </Text>
        <View style={styles.state}>
          {draft && <Tag kind="warning" title={t('pool.unsaved')} />}
          {saved && !draft && <Tag kind="good" icon="check" title={t('pool.saved')} />}
        </View>
      </View>
      {lockReason ? (
        <Locked match={match} reason={lockReason} />
      ) : (
        <Row style={styles.card}>
          <View style={styles.teams}>
            <Team match={match} side="home" />
            <Team match={match} side="away" />
          </View>
          <ScoreInputs match={match} score={draft ?? saved} disabled={!isEditing} />
          {!match.awaitingNewTime && <Deadline match={match} />}
        </Row>
      )}
      <View style={styles.buttons}>
        <Button
          title={t('pool.save')}
          label={t('pool.saveLabel', draft ? { match: pickLine({ ...match, ...draft }, wording) } : named)}
          disabled={!draft}
          onPress={thenStopEditing(saveDrafts([id]))}
          style={styles.button}
        />
        <Button
          kind="outlined"
          title={t('pool.edit')}
          label={t('pool.editLabel', named)}
          disabled={Boolean(lockReason) || isEditing}
          onPress={() => setEditChosen(true)}
          style={styles.button}
        />
        <Button
          kind="outlined"
          tone="danger"
          title={t('pool.delete')}
          label={t('pool.deleteLabel', named)}
          disabled={Boolean(lockReason) || !saved}
          onPress={thenStopEditing(deletePrediction(id))}
          style={styles.button}
        />
      </View>
      {(draft || (saved && isEditing)) && (
        <Button
          kind="plain"
          title={t('pool.discard')}
          label={t('pool.discardLabel', named)}
          onPress={discard}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 40, paddingHorizontal: GUTTER },
  fill: { flex: 1 },
  // As wide with a tag as without, so that the line beside it wraps the same.
  state: { width: '32%', alignItems: 'flex-end' },
  card: { flexDirection: 'column', alignItems: 'stretch', gap: 4 },
  teams: { flexDirection: 'row' },
  team: { flex: 1, alignItems: 'center', gap: 4, paddingHorizontal: 4 },
  centred: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: GUTTER, paddingBottom: 0 },
  button: { flexGrow: 1 },
});
