import {useMemo, type ReactNode} from 'react';
import {PaperProvider} from 'react-native-paper';
import {ConfirmProvider} from './overlay/ConfirmProvider';
import {OverlayHost} from './overlay/OverlayHost';
import {SnackbarProvider} from './overlay/SnackbarProvider';
import {
  toPaperTheme,
  ThemeProvider,
  useTheme,
  type ThemePreference,
} from './theme';

function ThemedPaperProvider({children}: {children: ReactNode}) {
  const theme = useTheme();
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  return <PaperProvider theme={paperTheme}>{children}</PaperProvider>;
}

interface Props {
  themePreference: ThemePreference;
  children: ReactNode;
}

/** Provides the theme, the snackbar and the confirmation dialog. */
export function UiProvider({themePreference, children}: Props) {
  return (
    <ThemeProvider preference={themePreference}>
      <ThemedPaperProvider>
        <SnackbarProvider>
          <OverlayHost>
            <ConfirmProvider>{children}</ConfirmProvider>
          </OverlayHost>
        </SnackbarProvider>
      </ThemedPaperProvider>
    </ThemeProvider>
  );
}
