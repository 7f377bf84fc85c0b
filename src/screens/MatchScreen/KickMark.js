import { Icon } from '../../components/common';

export const KickMark = ({ scored, size = 18 }) => (
  <Icon name={scored ? 'check-circle' : 'x'} size={size} tone={scored ? 'accentText' : 'danger'} />
);
