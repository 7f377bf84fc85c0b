import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FeedList, Picture, Row, Screen, Text, useAnswer, useWording } from '../components';
import { paths } from '../feed';
import { selectNow } from '../redux/clock';
import { useTextScale } from '../theme';

const ArticleRow = memo(function ArticleRow({ article }) {
  const navigation = useNavigation();
  const { t, timeAgo } = useWording();
  const { isLargeText } = useTextScale();
  const age = useSelector((state) => timeAgo(selectNow(state) - Date.parse(article.publishedAt)));
  const caption = [article.category, age, article.sample && t('common.sample')].filter(Boolean).join(' · ');
  return (
    <Row
      testID="article"
      label={`${article.title}, ${caption}`}
      onPress={() => navigation.navigate('Article', { id: article.id })}
      style={isLargeText && styles.stacked}
    >
      <Picture address={article.imageUrl} style={styles.picture} />
      <View style={styles.words}>
        <Text variant="title">{article.title}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
    </Row>
  );
});

const renderArticle = ({ item }) => <ArticleRow article={item} />;

export function NewsScreen() {
  const { t } = useWording();
  return (
    <Screen path={paths.articles}>
      <FeedList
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

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  picture: { width: 88, height: 66, borderRadius: 6 },
  words: { flexGrow: 1, flexShrink: 1, gap: 3 },
});
