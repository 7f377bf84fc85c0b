import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Tappable, Text, useWording } from '../../components/common';
import { changeAlerts, favouriteToggled, selectSettings } from '../../redux';
import { TARGET } from '../../theme';

// Feather has no filled star, and colour alone must not tell the two apart.
export function FavouriteStar({ teamId }) {
  const dispatch = useDispatch();
  const { t, team } = useWording();
  const isFavourite = useSelector((state) => selectSettings(state).favouriteTeamIds.includes(teamId));
  return (
    <Tappable
      label={t(isFavourite ? 'team.unfavourite' : 'team.favourite', { team: team(teamId) })}
      onPress={() => dispatch(changeAlerts(favouriteToggled(teamId)))}
      style={styles.target}
    >
      <Text tone={isFavourite ? 'accent' : 'onBar'} allowFontScaling={false} style={styles.star}>
        {isFavourite ? '★' : '☆'}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  star: { fontSize: 27, lineHeight: 32 },
});
