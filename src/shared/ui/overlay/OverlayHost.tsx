import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {Keyboard, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {makeStyles} from '../theme';

const OpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(
  null,
);

/**
 * Hosts the sheets and dialogs of its descendants, and hides `children` from
 * screen readers while one is open. Overlays see the contexts above the host.
 */
export function OverlayHost({children}: {children: ReactNode}) {
  const styles = useStyles();
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <Portal.Host>
        <View
          aria-hidden={openCount > 0}
          collapsable={false}
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OpenCountContext>
  );
}

/** Registers an overlay with the nearest OverlayHost while `isOpen`. */
export function useOverlay(isOpen: boolean) {
  const setOpenCount = useContext(OpenCountContext);
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    setOpenCount?.(count => count + 1);
    return () => setOpenCount?.(count => count - 1);
  }, [isOpen, setOpenCount]);
}

const useStyles = makeStyles(() => ({content: {flex: 1}}));
