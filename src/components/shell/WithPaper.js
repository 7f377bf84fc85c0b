import { PaperProvider } from 'react-native-paper';
import { usePaperTheme } from '../../theme';
import { Icon } from '../common/Icon';

const settings = { icon: Icon };

/** Lets its children use Paper's dialogs and switches. The tabs need none, so a launch skips Paper. */
export function WithPaper({ children }) {
  return (
    <PaperProvider theme={usePaperTheme()} settings={settings}>
      {children}
    </PaperProvider>
  );
}
