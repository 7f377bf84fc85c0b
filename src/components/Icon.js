import Feather from '@expo/vector-icons/Feather';
import { useRoles } from '../theme';

/** A Feather icon. It is decoration: the control around it carries the label. */
export function Icon({ name, size = 22, tone = 'muted', color }) {
  const roles = useRoles();
  return <Feather name={name} size={size} color={color ?? roles[tone]} aria-hidden />;
}
