import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Heading, Icon, MenuRow, MessageCard, Note, Page, useWording } from '../../components/common';
import { Screen } from '../../components/feed';
import {
  checkPermission,
  LANGUAGES,
  openNotificationSettings,
  selectAreNotificationsBlocked,
  selectSettings,
  THEMES,
} from '../../redux';
import { PredictionRows } from './PredictionRows';
import { AlertRow, ChoiceRow } from './rows';

export function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { t, team } = useWording();
  const isBlocked = useSelector(selectAreNotificationsBlocked);
  const favouriteIds = useSelector((state) => selectSettings(state).favouriteTeamIds);
  useEffect(() => void dispatch(checkPermission()), [dispatch]);
  return (
    <Screen>
      <Page>
        <Heading title={t('settings.look')} />
        <ChoiceRow icon="moon" setting="theme" values={THEMES} />
        <ChoiceRow icon="globe" setting="language" values={LANGUAGES} />

        <Heading title={t('settings.alerts')} />
        {isBlocked && (
          <MessageCard isWarning icon="bell-off" title={t('alerts.blocked')}>
            <Button title={t('alerts.openSettings')} onPress={() => dispatch(openNotificationSettings())} />
          </MessageCard>
        )}
        <AlertRow icon="target" setting="alertGoals" />
        <AlertRow icon="flag" setting="alertResults" />
        <AlertRow icon="file-text" setting="alertNews" />
        <MenuRow
          icon="star"
          title={t('screens.Favourites')}
          description={favouriteIds.map((id) => team(id)).join(', ') || t('settings.noFavourites')}
          right={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('Favourites')}
        />
        <Note>{t('settings.whileOpen')}</Note>

        <Heading title={t('screens.Pool')} />
        <AlertRow icon="clock" setting="remindPredictions" description={t('settings.remindHint')} />
        <PredictionRows />
      </Page>
    </Screen>
  );
}
