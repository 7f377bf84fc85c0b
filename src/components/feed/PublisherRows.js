import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isWebLink, openWebLink } from '../../device';
import { selectPublisher } from '../../redux';
import { Heading } from '../common/Heading';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

/** The newspaper's name, contact and website, or nothing if its feed gives none. */
export function PublisherRows() {
  const { t } = useWording();
  const publisher = useSelector(selectPublisher);
  if (!publisher) return null;
  const { name, website, contact, sample } = publisher;
  const opens = isWebLink(website);
  return (
    <View testID="publisher">
      <Heading
        title={sample ? `${t('publisher.heading')} · ${t('common.sample')}` : t('publisher.heading')}
      />
      <Row>
        <View style={styles.words}>
          <Text variant="title">{name}</Text>
          {contact ? (
            <Text selectable variant="figure" tone="muted">
              {t('publisher.contact', { contact })}
            </Text>
          ) : null}
        </View>
      </Row>
      {website ? (
        <Row {...(opens && { role: 'link', label: website, onPress: () => openWebLink(website) })}>
          <Text tone={opens ? 'primary' : 'text'} style={styles.words}>
            {website}
          </Text>
          {opens && <Icon name="external-link" tone="primary" />}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
