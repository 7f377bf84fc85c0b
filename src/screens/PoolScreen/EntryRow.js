import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  GoalSteppers,
  Icon,
  IconButton,
  Row,
  Tag,
  Tappable,
  Text,
  useCalendar,
  useWording,
} from '../../components';
import { scoreText } from '../../i18n';
import { selectMatch } from '../../redux/feed';
import { draftDropped, saveDrafts, selectDraft, selectPrediction } from '../../redux/pool';
import { TARGET } from '../../theme';

/** An open match with its inputs. It subscribes to its own draft, so a tap redraws this row alone. */
export const EntryRow = memo(function EntryRow({ id }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t, round, matchLine } = useWording();
  const calendar = useCalendar();
  const match = useSelector((state) => selectMatch(state, id));
  const saved = useSelector((state) => selectPrediction(state, id));
  const draft = useSelector((state) => selectDraft(state, id));
  if (!match) return null;

  const named = { match: matchLine(match) };
  const when = match.awaitingNewTime ? t('pool.noNewTime') : calendar.time(match.kickoffUtc);
  return (
    <Row testID={`entry-${id}`} style={styles.row}>
      <View style={styles.top}>
        <Tappable
          label={t('pool.open', named)}
          onPress={() => navigation.navigate('PoolEntry', { id })}
          style={styles.link}
        >
          <Text variant="label" tone="muted" style={styles.when}>{`${when} · ${round(match)}`}</Text>
          <Icon name="chevron-right" size={16} />
        </Tappable>
        {draft && (
          <IconButton
            icon="x"
            tone="muted"
            label={t('pool.discardLabel', named)}
            onPress={() => dispatch(draftDropped(id))}
          />
        )}
        {draft && (
          <Button
            title={t('pool.save')}
            label={t('pool.saveLabel', { match: matchLine(match, scoreText(draft.home, draft.away)) })}
            onPress={() => dispatch(saveDrafts([id]))}
          />
        )}
        {saved && !draft && <Tag kind="good" icon="check" title={t('pool.saved')} />}
      </View>
      <GoalSteppers match={match} score={draft ?? saved} />
      {match.stage !== 'GROUP' && (
        <Text variant="caption" tone="muted">
          {t('pool.knockout')}
        </Text>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    paddingTop: 4,
    paddingBottom: 8,
    paddingRight: 8,
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingRight: 4, marginBottom: 2 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TARGET },
  when: { flexShrink: 1 },
});
