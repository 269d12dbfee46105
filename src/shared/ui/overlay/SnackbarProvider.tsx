import {createContext, useMemo, useState, type ReactNode} from 'react';
import {Snackbar} from 'react-native-paper';
import {translateError} from '../../i18n';
import {useRequiredContext} from '../../lib';
import {useVoiceOverAlert} from '../feedback/useVoiceOverAlert';
import {makeStyles} from '../theme';
import {useKeyboardHeight} from './useKeyboardHeight';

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
  // Neither iOS nor edge-to-edge Android resizes the window for the keyboard.
  const bottom = BOTTOM_OFFSET + useKeyboardHeight();
  useVoiceOverAlert(isVisible ? message?.text : undefined);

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
          wrapperStyle={{bottom}}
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
  snackbar: {marginHorizontal: spacing.lg, borderRadius: radii.control},
  passive: {pointerEvents: 'none'},
}));
