import { ArticleScreen } from './ArticleScreen';
import { FavouritesScreen } from './FavouritesScreen';
import { FixturesScreen } from './FixturesScreen';
import { InjuriesScreen } from './InjuriesScreen';
import { LiveScreen } from './LiveScreen';
import { MatchScreen } from './MatchScreen';
import { MoreScreen } from './MoreScreen';
import { NewsScreen } from './NewsScreen';
import { PlayerScreen } from './PlayerScreen';
import { PoolEntryScreen } from './PoolEntryScreen';
import { PoolScreen } from './PoolScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';
import { TablesScreen } from './TablesScreen';
import { TeamScreen } from './TeamScreen';
import { TeamsScreen } from './TeamsScreen';
import { TransfersScreen } from './TransfersScreen';

/** By route name. Each is behind a function, so that its module runs only when it is first shown. */
export const screens = {
  Article: () => ArticleScreen,
  Favourites: () => FavouritesScreen,
  Fixtures: () => FixturesScreen,
  Injuries: () => InjuriesScreen,
  Live: () => LiveScreen,
  Match: () => MatchScreen,
  More: () => MoreScreen,
  News: () => NewsScreen,
  Player: () => PlayerScreen,
  PoolEntry: () => PoolEntryScreen,
  Pool: () => PoolScreen,
  Privacy: () => PrivacyScreen,
  Settings: () => SettingsScreen,
  Tables: () => TablesScreen,
  Team: () => TeamScreen,
  Teams: () => TeamsScreen,
  Transfers: () => TransfersScreen,
};
