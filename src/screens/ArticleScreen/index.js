import { View } from 'react-native';
import {
  Awaiting,
  BarAction,
  FeedPage,
  Picture,
  Screen,
  Text,
  useAnswer,
  useCalendar,
  useShare,
  useWording,
} from '../../components';
import { shareFile } from '../../device';
import { paths } from '../../feed';
import { themedStyles } from '../../theme';
import { ArticleBody } from './ArticleBody';

/** A file name made of plain letters, whatever the id holds. */
const fileNameOf = ({ id }) => `${id.replace(/[^a-z0-9]+/gi, '-').slice(0, 60)}.txt`;

export function ArticleScreen({ route }) {
  const { id } = route.params;
  const styles = useStyles();
  const { t } = useWording();
  const calendar = useCalendar();
  const share = useShare();
  // The list carries whole articles, so reading one of them asks the feed for nothing.
  const listed = useAnswer(paths.articles)?.find((article) => article.id === id);
  const older = useAnswer(paths.article(id));
  const article = listed ?? older;
  const path = listed ? paths.articles : paths.article(id);
  if (!article) {
    return (
      <Screen path={path}>
        <Awaiting path={path} />
      </Screen>
    );
  }

  const { title, author, publishedAt, bodyMarkdown } = article;
  const byline = `${t('news.byline', { author })} · ${calendar.date(publishedAt)}`;
  const file = {
    name: fileNameOf(article),
    text: `${title}\n${byline}\n\n${bodyMarkdown}`,
    mimeType: 'text/plain',
    title,
  };
  return (
    <Screen
      path={path}
      canRefresh={false}
      actions={<BarAction icon="share-2" label={t('news.share')} onPress={() => share(shareFile(file))} />}
    >
      <FeedPage path={path}>
        {article.imageUrl ? <Picture address={article.imageUrl} style={styles.hero} /> : null}
        <View style={styles.text}>
          <Text variant="label" tone="primary">
            {[article.category, article.sample && t('common.sample')].filter(Boolean).join(' · ')}
          </Text>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="figure" tone="muted">
            {byline}
          </Text>
          <ArticleBody markdown={bodyMarkdown} />
        </View>
      </FeedPage>
    </Screen>
  );
}

const useStyles = themedStyles((roles) => ({
  hero: { width: '100%', aspectRatio: 16 / 9 },
  text: { padding: 16, gap: 6, backgroundColor: roles.surface },
}));
