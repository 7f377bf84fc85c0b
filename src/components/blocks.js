// The plain building blocks of a screen's body.
import { StyleSheet, View } from 'react-native';
import { Card } from 'react-native-paper';
import { GUTTER, RADIUS, TARGET, themedStyles } from '../theme';
import { Tappable } from './controls';
import { Icon } from './Icon';
import { Text } from './Text';

/** Kept to one line with `lines`, it is always TARGET high. */
export function Heading({ title, tone = 'muted', lines, children }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="label"
        tone={tone}
        numberOfLines={lines}
        maxFontSizeMultiplier={lines && 1.3}
        style={styles.headingTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A full-width row over a divider, which can be tapped if it has `onPress`. */
export function Row({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Tappable : View;
  return <Container style={[styles.row, style]} {...props} />;
}

export function RowText({ title, description, tone }) {
  const styles = useStyles();
  return (
    <View style={styles.rowText}>
      <Text tone={tone}>{title}</Text>
      {description ? (
        <Text variant="figure" tone="muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

export function MenuRow({ icon, title, description, tone, right, onPress }) {
  return (
    <Row onPress={onPress} label={[title, description].filter(Boolean).join(', ')}>
      <Icon name={icon} tone={tone ?? 'primary'} />
      <RowText title={title} description={description} tone={tone} />
      {right}
    </Row>
  );
}

export function FactRow({ title, value }) {
  return (
    <Row accessible aria-label={`${title}: ${value ?? '–'}`}>
      <RowText title={title} />
      <Text variant="title">{value ?? '–'}</Text>
    </Row>
  );
}

export function Note({ children }) {
  const styles = useStyles();
  return (
    <Text variant="figure" tone="muted" style={styles.note}>
      {children}
    </Text>
  );
}

const TAG_TONES = {
  plain: ['primarySoft', 'text'],
  good: ['accentSoft', 'accentText'],
  warning: ['warningSoft', 'warningText'],
};

export function Tag({ title, icon, kind = 'plain' }) {
  const styles = useStyles();
  const [ground, tone] = TAG_TONES[kind];
  return (
    <View style={[styles.tag, styles[ground]]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.tagTitle}>
        {title}
      </Text>
    </View>
  );
}

/** A card for an empty, failed or otherwise notable state. */
export function MessageCard({ icon = 'info', title, body, isWarning, children }) {
  const styles = useStyles();
  return (
    <Card mode="contained" style={[styles.card, styles[isWarning ? 'warningSoft' : 'primarySoft']]}>
      <View style={styles.cardContent}>
        <View style={styles.cardTitle}>
          <Icon name={icon} tone={isWarning ? 'warningText' : 'primary'} />
          <Text variant="title" style={styles.rowText}>
            {title}
          </Text>
        </View>
        {body ? <Text>{body}</Text> : null}
        {children}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((roles) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TARGET, paddingLeft: GUTTER },
  headingTitle: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    minHeight: TARGET,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    backgroundColor: roles.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: roles.divider,
  },
  rowText: { flex: 1 },
  note: { padding: GUTTER },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: 5,
  },
  tagTitle: { fontSize: 13, flexShrink: 1 },
  card: { margin: GUTTER, borderRadius: RADIUS },
  cardContent: { padding: 16, gap: 10 },
  cardTitle: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  primarySoft: { backgroundColor: roles.primarySoft },
  accentSoft: { backgroundColor: roles.accentSoft },
  warningSoft: { backgroundColor: roles.warningSoft },
}));
