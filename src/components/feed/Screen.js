import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
// By name, the bar comes with its actions and headers, which the app does not use.
import { Appbar } from 'react-native-paper/lib/module/components/Appbar/Appbar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectIsReplay } from '../../redux/feed';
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
 * A screen's frame: the app bar over its body. With `path` it keeps that path, or each of a list, fresh, and says
 * when it cannot keep the first so; `agePath` gives the age of what shows while `path` itself has never loaded.
 */
export function Screen({ title, subtitle, path, agePath, actions, canRefresh = Boolean(path), children }) {
  const styles = useStyles();
  const { t } = useWording();
  const navigation = useNavigation();
  const { name } = useRoute();
  const insets = useSafeAreaInsets();
  const isReplay = useSelector(selectIsReplay);
  const coversTabs = navigation.getState().type === 'stack';
  useWatched(path);

  return (
    <View testID={`screen-${name}`} style={[styles.screen, coversTabs && { paddingBottom: insets.bottom }]}>
      <Appbar safeAreaInsets={{ top: insets.top }} style={[styles.bar, { minHeight: 56 + insets.top }]}>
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
      </Appbar>
      {path && <AgeBanner path={[path].flat()[0]} agePath={agePath} />}
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  screen: { flex: 1, backgroundColor: roles.background },
  bar: { height: 'auto', backgroundColor: roles.bar },
  titles: { flex: 1 },
  indented: { paddingLeft: GUTTER - 4 },
  title: { fontSize: 21, lineHeight: 25 },
  subtitles: { flexDirection: 'row', gap: 6 },
  subtitle: { fontSize: 12, lineHeight: 14 },
  shrinking: { flexShrink: 1 },
  body: { flex: 1, width: '100%', maxWidth: 900, alignSelf: 'center' },
}));
