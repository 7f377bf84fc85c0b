import { useDispatch, useSelector } from 'react-redux';
import { BarAction, useWording } from '../../components/common';
import { changeAlerts, followToggled, selectSettings } from '../../redux';

export function Bell({ id }) {
  const dispatch = useDispatch();
  const { t } = useWording();
  const isFollowed = useSelector((state) => selectSettings(state).followedMatchIds.includes(id));
  return (
    <BarAction
      icon={isFollowed ? 'bell' : 'bell-off'}
      tone={isFollowed ? 'accent' : 'onBar'}
      label={t(isFollowed ? 'match.unfollow' : 'match.follow')}
      onPress={() => dispatch(changeAlerts(followToggled(id)))}
    />
  );
}
