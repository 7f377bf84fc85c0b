import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Icon,
  IconButton,
  Row,
  Tappable,
  Text,
  useCalendar,
  useWording,
} from '../../components/common';
import { SaveState, ScoreInputs } from '../../components/pool';
import { pickLine } from '../../i18n/poolWording';
import { selectMatch } from '../../redux/feed';
import { draftDropped, saveDrafts, selectDraft, selectPrediction } from '../../redux/pool';
import { TARGET, useTextScale } from '../../theme';

/** An open match with its inputs. It subscribes to its own draft, so a tap redraws this row alone. */
export const EntryRow = memo(function EntryRow({ id }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const wording = useWording();
  const { t, round, matchLine } = wording;
  const calendar = useCalendar();
  const { fontScale, isLargeText } = useTextScale();
  const match = useSelector((state) => selectMatch(state, id));
  const saved = useSelector((state) => selectPrediction(state, id));
  const draft = useSelector((state) => selectDraft(state, id));
  if (!match) return null;

  const named = { match: matchLine(match, t('match.versus')) };
  const when = [!match.awaitingNewTime && calendar.time(match.kickoffUtc), round(match)]
    .filter(Boolean)
    .join(' · ');
  const height = Math.max(TARGET, 42 * fontScale);
  // The line and the buttons keep their room in every state, so that a second tap on Save meets nothing else.
  return (
    <Row testID={`entry-${id}`} style={styles.row}>
      <View style={!isLargeText && styles.sideBySide}>
        <Tappable
          label={t('pool.open', named)}
          onPress={() => navigation.navigate('PoolEntry', { id })}
          style={[styles.link, !isLargeText && styles.fill, { height }]}
        >
          <View style={styles.line}>
            <Text variant="label" tone="muted" numberOfLines={1} style={styles.when}>
              {when}
            </Text>
            <Icon name="chevron-right" size={16} />
          </View>
          <SaveState draft={draft} saved={saved} />
        </Tappable>
        <View
          style={[
            styles.line,
            styles.buttons,
            isLargeText ? { height } : { width: TARGET + 32 + 58 * fontScale },
          ]}
        >
          {draft && (
            <>
              <IconButton
                icon="x"
                tone="muted"
                label={t('pool.discardLabel', named)}
                onPress={() => dispatch(draftDropped(id))}
              />
              <Button
                title={t('pool.save')}
                label={t('pool.saveLabel', { match: pickLine({ ...match, ...draft }, wording) })}
                onPress={() => dispatch(saveDrafts([id]))}
              />
            </>
          )}
        </View>
      </View>
      <ScoreInputs match={match} score={draft ?? saved} />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingTop: 4, paddingBottom: 2 },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  link: { alignItems: 'flex-start', justifyContent: 'center', gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  buttons: { justifyContent: 'flex-end' },
  when: { flexShrink: 1 },
});
