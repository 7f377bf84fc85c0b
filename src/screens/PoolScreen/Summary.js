import { memo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Dialog, Icon, Tappable, Text, useCalendar, useWhen, useWording } from '../../components/common';
import { useAnswer } from '../../components/feed';
import { paths } from '../../feed';
import { selectTally } from '../../redux';
import { GUTTER, TARGET, themedStyles } from '../../theme';

function JackpotDetails({ jackpot, amount, updated, onClose }) {
  const styles = useStyles();
  const { t } = useWording();
  const section = (title, text) =>
    Boolean(text) && (
      <>
        <Text role="heading" variant="title" style={styles.section}>
          {title}
        </Text>
        <Text>{text}</Text>
      </>
    );
  return (
    <Dialog title={t('pool.jackpot')} onClose={onClose}>
      {amount && <Text variant="score">{amount}</Text>}
      <Text variant="figure" tone="muted">
        {updated}
      </Text>
      {section(t('pool.howToEnter'), jackpot?.howToEnter)}
      <Text variant="figure" tone="muted" style={styles.section}>
        {t('pool.noSponsor')}
      </Text>
      <Text variant="figure" tone="muted">
        {t('pool.staysHere')}
      </Text>
      {section(t('pool.contestRules'), jackpot?.rules)}
    </Dialog>
  );
}

const Line = (props) => <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} {...props} />;

function Jackpot() {
  const styles = useStyles();
  const { t } = useWording();
  const { locale } = useCalendar();
  const when = useWhen();
  const jackpot = useAnswer(paths.jackpot);
  const [isOpen, setOpen] = useState(false);
  const amount = jackpot && `${jackpot.amount.toLocaleString(locale)} ${jackpot.currency}`;
  const title = [t('pool.jackpotShort'), amount].filter(Boolean).join(' ');
  const updated = jackpot
    ? [jackpot.sample && t('common.sample'), t('pool.jackpotUpdated', { when: when(jackpot.updatedAt) })]
        .filter(Boolean)
        .join(' · ')
    : t('pool.noJackpot');
  return (
    <>
      <Tappable label={`${title}, ${updated}`} onPress={() => setOpen(true)} style={styles.jackpot}>
        <View style={styles.shrinking}>
          <Line variant="title" numberOfLines={2}>
            {title}
          </Line>
          <Line tone="muted" numberOfLines={2} style={styles.small}>
            {updated}
          </Line>
        </View>
        <Icon name="chevron-right" size={18} />
      </Tappable>
      {isOpen && (
        <JackpotDetails jackpot={jackpot} amount={amount} updated={updated} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

function Points() {
  const styles = useStyles();
  const { t } = useWording();
  const total = useSelector((state) => selectTally(state).total);
  const provisional = useSelector((state) => selectTally(state).provisional);
  const inPlay = provisional > 0 && t('pool.inPlay', { count: provisional });
  return (
    <View
      accessible
      aria-label={[`${t('pool.yourPoints')}: ${total}`, inPlay].filter(Boolean).join(', ')}
      style={styles.points}
    >
      <Line variant="score" tone="accentText">
        {total}
      </Line>
      <Line tone="accentText" style={styles.small}>
        {inPlay || t('pool.yourPoints')}
      </Line>
    </View>
  );
}

/** One line: the jackpot, which opens its details, and the fan's points. */
export const Summary = memo(function Summary() {
  return (
    <View style={useStyles().summary}>
      <Jackpot />
      <Points />
    </View>
  );
});

const useStyles = themedStyles((roles) => ({
  summary: {
    flexDirection: 'row',
    minHeight: TARGET + 2,
    borderBottomWidth: 1,
    borderColor: roles.divider,
    backgroundColor: roles.surface,
  },
  jackpot: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: GUTTER,
    paddingRight: 2,
  },
  shrinking: { flexShrink: 1 },
  small: { fontSize: 12, lineHeight: 15 },
  points: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 72,
    paddingHorizontal: 6,
    backgroundColor: roles.accentSoft,
  },
  section: { marginTop: 8 },
}));
