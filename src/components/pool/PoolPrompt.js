import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectUnpredictedTodayCount } from '../../redux/pool';
import { themedStyles } from '../../theme';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { useWording } from '../common/useWording';

/** One line that leads to the Pool, while a match of today is open and has no prediction. */
export function PoolPrompt() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useWording();
  const count = useSelector(selectUnpredictedTodayCount);
  if (count === 0) return null;
  const title = t('pool.prompt', { count });
  return (
    <Row label={title} onPress={() => navigation.navigate('Pool')} style={styles.row}>
      <Icon name="edit-2" size={18} tone="primary" />
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      <Icon name="chevron-right" size={18} />
    </Row>
  );
}

const useStyles = themedStyles((roles) => ({
  row: { backgroundColor: roles.primarySoft },
  title: { flex: 1 },
}));
