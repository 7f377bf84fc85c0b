import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Text, useCalendar, useWording } from '../../components/common';
import { selectToday } from '../../redux';
import { GUTTER } from '../../theme';

export const DAY_HEIGHT = 32;

/** Heads the matches of the local day that `instant` falls on, in less room than a list's usual heading. */
export const Day = memo(function Day({ instant }) {
  const { t } = useWording();
  const calendar = useCalendar();
  const isToday = useSelector(selectToday) === calendar.day(instant);
  const day = calendar.longDay(instant);
  return (
    <Text
      role="heading"
      variant="label"
      tone={isToday ? 'primary' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.day}
    >
      {isToday ? `${t('common.today')} · ${day}` : day}
    </Text>
  );
});

const styles = StyleSheet.create({
  day: {
    height: DAY_HEIGHT,
    paddingTop: 8,
    paddingHorizontal: GUTTER,
    fontSize: 13,
    textTransform: 'uppercase',
    letterSpacing: 0.5,
  },
});
