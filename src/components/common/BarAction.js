import { IconButton } from './IconButton';

export const BarAction = (props) => <IconButton tone="onBar" {...props} />;
