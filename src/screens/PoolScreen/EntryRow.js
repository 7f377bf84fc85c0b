import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Icon, Tappable, Text, useCalendar, useWording } from '../../components/common';
import { MatchLine, matchLineHeight, ScoreInputs } from '../../components/pool';
import { pickScore } from '../../i18n/poolWording';
import { draftDropped, selectDraft, selectMatch, selectPrediction } from '../../redux';
import { GUTTER, TARGET, themedStyles, useTextScale } from '../../theme';

const TONES = { empty: 'muted', unsaved: 'warningText', saved: 'accentText' };

function Inputs({ match, draft, saved, when, onUsualScore, onHeight }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t, round, matchLine } = useWording();
  const named = { match: matchLine(match, t('match.versus')) };
  return (
    <View style={styles.inputs} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      <ScoreInputs match={match} score={draft ?? saved} onUsualScore={onUsualScore} />
      <View style={styles.links}>
        <Tappable
          label={t('pool.open', named)}
          onPress={() => navigation.navigate('PoolEntry', { id: match.id })}
          style={[styles.link, styles.shrinking]}
        >
          <Text variant="label" tone="primary" style={styles.shrinking}>
            {`${round(match)} · ${when}`}
          </Text>
          <Icon name="chevron-right" size={16} tone="primary" />
        </Tappable>
        {draft && (
          <Tappable
            label={t('pool.discardLabel', named)}
            onPress={() => dispatch(draftDropped(match.id))}
            style={styles.link}
          >
            <Text variant="label" tone="primary">
              {t('pool.discardShort')}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

/** An open match on one line, with its inputs below while `isOpen`. A tap redraws this row alone. */
export const EntryRow = memo(function EntryRow({ id, isOpen, onToggle, onUsualScore, onInputsHeight }) {
  const styles = useStyles();
  const { t, matchLine } = useWording();
  const calendar = useCalendar();
  const scale = useTextScale();
  const [match, saved, draft] = useSelector(
    (state) => [selectMatch(state, id), selectPrediction(state, id), selectDraft(state, id)],
    shallowEqual,
  );
  if (!match) return null;

  const state = draft ? 'unsaved' : saved ? 'saved' : 'empty';
  const score = (draft || saved) && pickScore(draft ?? saved);
  const when = match.awaitingNewTime ? t('pool.postponed') : calendar.time(match.kickoffUtc);
  const caption = score ? t(`pool.${state}`) : when;
  return (
    <>
      <Tappable
        testID={`entry-${id}`}
        label={`${matchLine(match, score ?? t('match.versus'))}, ${caption}`}
        aria-expanded={isOpen}
        onPress={() => onToggle(id)}
        style={[styles.line, isOpen && styles.openLine, { height: matchLineHeight(scale) }]}
      >
        <MatchLine match={match}>
          <View style={{ width: 62 * scale.fontScale }}>
            <Text variant="title" tone={TONES[state]} style={[styles.score, styles[state]]}>
              {score ?? '? – ?'}
            </Text>
            <Text variant="caption" tone={TONES[state]} numberOfLines={1} style={styles.caption}>
              {caption}
            </Text>
          </View>
        </MatchLine>
      </Tappable>
      {isOpen && (
        <Inputs
          match={match}
          draft={draft}
          saved={saved}
          when={when}
          onUsualScore={onUsualScore}
          onHeight={onInputsHeight}
        />
      )}
    </>
  );
});

const useStyles = themedStyles((roles) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    backgroundColor: roles.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: roles.divider,
  },
  openLine: { backgroundColor: roles.primarySoft, borderColor: roles.primarySoft },
  score: {
    marginHorizontal: 3,
    paddingVertical: 1,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    borderRadius: 6,
    borderWidth: 1,
    overflow: 'hidden',
  },
  empty: { fontSize: 14, borderColor: roles.outline, backgroundColor: roles.surface },
  unsaved: { borderColor: roles.warningText, backgroundColor: roles.warningSoft },
  saved: { borderColor: roles.accentSoft, backgroundColor: roles.accentSoft },
  caption: { fontSize: 12, lineHeight: 15, textAlign: 'center' },
  inputs: { paddingHorizontal: GUTTER - 3, backgroundColor: roles.primarySoft },
  links: { flexDirection: 'row', justifyContent: 'space-between', gap: GUTTER },
  link: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET, paddingHorizontal: 3 },
  shrinking: { flexShrink: 1 },
}));
