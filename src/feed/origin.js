import { checkedOrigin } from './address';

export const feedOrigin = () => checkedOrigin(process.env.EXPO_PUBLIC_FEED_URL, { isRelease: !__DEV__ });
