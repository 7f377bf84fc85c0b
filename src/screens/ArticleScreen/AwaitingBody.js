import { ActivityIndicator, StyleSheet } from 'react-native';
import { useWording } from '../../components/common';
import { Awaiting } from '../../components/feed';
import { useRoles } from '../../theme';

/** Stands in for a body that is being made ready, is waiting its turn, or cannot be fetched at present. */
export function AwaitingBody({ path, isOnPhone }) {
  const roles = useRoles();
  const { t } = useWording();
  if (!isOnPhone) return <Awaiting path={path} />;
  return <ActivityIndicator aria-label={t('feed.loading')} color={roles.primary} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { margin: 24 } });
