import { RefreshControl } from 'react-native';
import { useRoles } from '../../theme';
import { useRefresh } from './useRefresh';

export function usePullToRefresh(path) {
  const { primary, surface } = useRoles();
  return (
    <RefreshControl
      {...useRefresh(path)}
      colors={[primary]}
      tintColor={primary}
      progressBackgroundColor={surface}
    />
  );
}
