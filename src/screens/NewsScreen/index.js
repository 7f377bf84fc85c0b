import { useWording } from '../../components/common';
import { FeedList, Screen, useAnswer } from '../../components/feed';
import { paths } from '../../feed';
import { ArticleRow } from './ArticleRow';

const renderArticle = ({ item }) => <ArticleRow article={item} />;

export function NewsScreen() {
  const { t } = useWording();
  return (
    <Screen path={paths.articles}>
      <FeedList
        testID="articles"
        path={paths.articles}
        data={useAnswer(paths.articles)}
        renderItem={renderArticle}
        // Each row drawn ahead costs a picture's worth of data.
        windowSize={3}
        empty={{ icon: 'file-text', title: t('news.none'), body: t('news.noneHint') }}
      />
    </Screen>
  );
}
