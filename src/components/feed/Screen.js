import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectIsReplay } from '../../redux';
import { GUTTER, themedStyles } from '../../theme';
import { AgeBanner } from './AgeBanner';
import { BarAction } from '../common/BarAction';
import { Text } from '../common/Text';
import { useRefresh } from './useRefresh';
import { useWatched } from './useWatched';
import { useWording } from '../common/useWording';

// A browser has no pull to refresh, and a screen reader makes it awkward.
function RefreshAction({ path }) {
  const { t } = useWording();
  const { refreshing, onRefresh } = useRefresh(path);
  return <BarAction icon="refresh-cw" label={t('feed.refresh')} disabled={refreshing} onPress={onRefresh} />;
}

function Subtitle({ style, ...props }) {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      tone="onBar"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={[styles.subtitle, style]}
      {...props}
    />
  );
}

/**
 * A screen's frame: the app bar over its body. `path` is the path that it shows, or a list of them. A banner gives
 * the age of the oldest while the first, or `agePath` (also a list), cannot be kept up to date.
 */
export function Screen({ title, subtitle, path, agePath, actions, canRefresh = Boolean(path), children }) {
  const styles = useStyles();
  const { t } = useWording();
  const navigation = useNavigation();
  const { name } = useRoute();
  const insets = useSafeAreaInsets();
  const isReplay = useSelector(selectIsReplay);
  const coversTabs = navigation.getState().type === 'stack';
  const shown = [path].flat();
  useWatched(path);

  return (
    <View testID={`screen-${name}`} style={[styles.screen, coversTabs && { paddingBottom: insets.bottom }]}>
      <View style={[styles.bar, { minHeight: 56 + insets.top, paddingTop: insets.top }]}>
        {coversTabs && <BarAction icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />}
        <View style={[styles.titles, !coversTabs && styles.indented]}>
          <Text
            role="heading"
            variant="headline"
            tone="onBar"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title ?? t(`screens.${name}`)}
          </Text>
          {(subtitle || isReplay) && (
            <View style={styles.subtitles}>
              {subtitle ? <Subtitle style={styles.shrinking}>{subtitle}</Subtitle> : null}
              {subtitle && isReplay ? <Subtitle aria-hidden>·</Subtitle> : null}
              {isReplay && <Subtitle>{t('feed.replay')}</Subtitle>}
            </View>
          )}
        </View>
        {actions}
        {canRefresh && <RefreshAction path={path} />}
      </View>
      {path && <AgeBanner paths={shown} mainPaths={[shown[0], agePath].flat().filter(Boolean)} />}
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  screen: { flex: 1, backgroundColor: roles.background },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, backgroundColor: roles.bar },
  titles: { flex: 1 },
  indented: { paddingLeft: GUTTER - 4 },
  title: { fontSize: 21, lineHeight: 25 },
  subtitles: { flexDirection: 'row', gap: 6 },
  subtitle: { fontSize: 12, lineHeight: 14 },
  shrinking: { flexShrink: 1 },
  body: { flex: 1, width: '100%', maxWidth: 900, alignSelf: 'center' },
}));
