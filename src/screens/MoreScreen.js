import { Icon, MenuRow, Page, useWording } from '../components/common';
import { PublisherRows, Screen } from '../components/feed';

const ICONS = {
  Pool: 'award',
  Teams: 'flag',
  Injuries: 'activity',
  Transfers: 'repeat',
  Settings: 'settings',
  Privacy: 'shield',
};

export function MoreScreen({ navigation }) {
  const { t } = useWording();
  return (
    <Screen>
      <Page>
        {Object.entries(ICONS).map(([screen, icon]) => (
          <MenuRow
            key={screen}
            icon={icon}
            title={t(`screens.${screen}`)}
            description={t(`menu.${screen}`)}
            right={<Icon name="chevron-right" />}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
        <PublisherRows />
      </Page>
    </Screen>
  );
}
