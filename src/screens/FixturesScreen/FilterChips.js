import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { GROUPS } from '../../../contract';
import { Chip, useWording } from '../../components/common';
import { GUTTER, themedStyles } from '../../theme';
import { ROUNDS } from './filters';

const Choice = memo(function Choice({ value, title, isSelected, onChange }) {
  return <Chip title={title} isSelected={isSelected} onPress={() => onChange(isSelected ? null : value)} />;
});

function ChipLine({ values, titleOf, selected, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.line}>
      {values.map((value) => (
        <Choice
          key={value}
          value={value}
          title={titleOf(value)}
          isSelected={value === selected}
          onChange={onChange}
        />
      ))}
    </ScrollView>
  );
}

export function FilterChips({ group, round, onGroupChange, onRoundChange }) {
  const styles = useStyles();
  const wording = useWording();
  const roundTitle = (value) =>
    typeof value === 'number' ? wording.matchday(value) : wording.t(`stages.${value}`);
  return (
    <View style={styles.chips}>
      <ChipLine values={GROUPS} titleOf={wording.group} selected={group} onChange={onGroupChange} />
      <ChipLine values={ROUNDS} titleOf={roundTitle} selected={round} onChange={onRoundChange} />
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  chips: { backgroundColor: roles.surface, borderBottomWidth: 1, borderColor: roles.divider },
  line: { gap: 6, paddingHorizontal: GUTTER },
}));
