import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Row, Text, useWording } from '../../components/common';
import { Picture } from '../../components/feed';
import { selectNow } from '../../redux';
import { useTextScale } from '../../theme';

export const ArticleRow = memo(function ArticleRow({ article }) {
  const navigation = useNavigation();
  const { t, timeAgo } = useWording();
  const { isLargeText } = useTextScale();
  const age = useSelector((state) => timeAgo(selectNow(state) - Date.parse(article.publishedAt)));
  const caption = [article.category, age, article.sample && t('common.sample')].filter(Boolean).join(' · ');
  const picture = article.thumbnailUrl ?? article.imageUrl;
  return (
    <Row
      testID="article"
      label={`${article.title}, ${caption}`}
      onPress={() => navigation.navigate('Article', { id: article.id })}
      style={isLargeText && styles.stacked}
    >
      {picture ? <Picture address={picture} style={styles.picture} /> : null}
      <View style={styles.words}>
        <Text variant="title">{article.title}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  picture: { width: 88, height: 66, borderRadius: 6 },
  words: { flexGrow: 1, flexShrink: 1, gap: 3 },
});
