// On a phone, inline requires leave Reanimated unloaded until this is first drawn.
import { FadingVeil } from './FadingVeil';

export const Veil = (props) => <FadingVeil {...props} />;
