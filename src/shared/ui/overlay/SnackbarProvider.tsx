import {createContext, useMemo, useState, type ReactNode} from 'react';
import {Snackbar} from 'react-native-paper';
import {translateError} from '../../i18n';
import {useRequiredContext} from '../../lib';
import {makeStyles} from '../theme';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Clears the tab bar and a pinned footer button.
const BOTTOM_OFFSET = 72;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarControls {
  showMessage: (text: string, action?: SnackbarAction) => void;
  showError: (error: unknown) => void;
}

interface Message {
  id: number;
  text: string;
  action?: SnackbarAction;
}

const SnackbarContext = createContext<SnackbarControls | null>(null);
SnackbarContext.displayName = 'SnackbarContext';

export function SnackbarProvider({children}: {children: ReactNode}) {
  const styles = useStyles();
  const [message, setMessage] = useState<Message>();
  const [isVisible, setIsVisible] = useState(false);

  const controls = useMemo<SnackbarControls>(() => {
    function showMessage(text: string, action?: SnackbarAction) {
      setMessage(previous => ({id: (previous?.id ?? 0) + 1, text, action}));
      setIsVisible(true);
    }
    return {
      showMessage,
      showError: error => showMessage(translateError(error)),
    };
  }, []);

  return (
    <SnackbarContext value={controls}>
      {children}
      {message && (
        <Snackbar
          // A new key restarts the timeout for each message.
          key={message.id}
          visible={isVisible}
          onDismiss={() => setIsVisible(false)}
          duration={message.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          action={message.action}
          wrapperStyle={styles.wrapper}
          style={[styles.snackbar, !message.action && styles.passive]}>
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): SnackbarControls {
  return useRequiredContext(SnackbarContext);
}

const useStyles = makeStyles(({radii, spacing}) => ({
  wrapper: {bottom: BOTTOM_OFFSET},
  snackbar: {marginHorizontal: spacing.lg, borderRadius: radii.control},
  passive: {pointerEvents: 'none'},
}));
