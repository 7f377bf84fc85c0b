import { useMemo } from 'react';
import { View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { BarAction, MessageCard, Text, useCalendar, useShare, useWording } from '../../components/common';
import { Awaiting, FeedPage, Picture, Screen } from '../../components/feed';
import { shareFile } from '../../device';
import { selectCurrentArticleId, selectPublisher, selectStoryKey } from '../../redux';
import { themedStyles } from '../../theme';
import { AwaitingBody } from './AwaitingBody';
import { useArticle } from './useArticle';
import { useMarkdown } from './useMarkdown';

/** A file name made of plain letters, whatever the id holds. */
const fileNameOf = ({ id }) => `${id.replace(/[^a-z0-9]+/gi, '-').slice(0, 60)}.txt`;

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** Keeps the article on screen when its file is renamed. */
function useCurrentId(id) {
  const store = useStore();
  const storyKey = useMemo(() => selectStoryKey(store.getState(), id), [store, id]);
  return useSelector((state) => selectCurrentArticleId(state, { id, storyKey }));
}

export function ArticleScreen({ route }) {
  const styles = useStyles();
  const { t } = useWording();
  const calendar = useCalendar();
  const share = useShare();
  const publisher = useSelector(selectPublisher);
  const library = useMarkdown();
  const { article, markdown, isOnPhone, isWithdrawn, path } = useArticle(useCurrentId(route.params.id));
  if (!article || isWithdrawn) {
    return (
      <Screen path={path} canRefresh={false}>
        {isWithdrawn ? (
          <MessageCard icon="file-minus" title={t('news.withdrawn')} body={t('news.withdrawnHint')} />
        ) : (
          <Awaiting path={path} />
        )}
      </Screen>
    );
  }

  const { title, author, publishedAt, imageUrl, thumbnailUrl } = article;
  const byline = `${t('news.byline', { author })} · ${calendar.date(publishedAt)}`;
  const isReadable = library && markdown !== undefined;

  function shareArticle() {
    const credit = joined([publisher?.name, publisher?.website], ' · ');
    const text = joined([`${title}\n${byline}`, library.readableText(markdown), credit], '\n\n');
    share(shareFile({ name: fileNameOf(article), text, mimeType: 'text/plain', title }));
  }

  return (
    <Screen
      path={path}
      canRefresh={false}
      actions={
        <BarAction icon="share-2" label={t('news.share')} disabled={!isReadable} onPress={shareArticle} />
      }
    >
      <FeedPage path={path}>
        <View style={styles.text}>
          <Text variant="label" tone="primary">
            {joined([article.category, article.sample && t('common.sample')], ' · ')}
          </Text>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="figure" tone="muted">
            {byline}
          </Text>
        </View>
        {imageUrl ? <Picture address={imageUrl} preview={thumbnailUrl} isWhole style={styles.hero} /> : null}
        {isReadable ? (
          <View style={[styles.text, styles.body]}>
            <library.ArticleBody markdown={markdown} />
          </View>
        ) : (
          <AwaitingBody path={path} isOnPhone={isOnPhone} />
        )}
      </FeedPage>
    </Screen>
  );
}

const useStyles = themedStyles((roles) => ({
  hero: { width: '100%', aspectRatio: 16 / 9 },
  text: { padding: 16, gap: 6, backgroundColor: roles.surface },
  body: { paddingTop: 6 },
}));
