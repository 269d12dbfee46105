import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Text} from '../primitives/Text';
import {makeStyles} from '../theme';
import {Overlay} from './Overlay';

interface Props {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A centred modal that is open while mounted. */
export function Dialog({title, onDismiss, children}: Props) {
  const styles = useStyles();
  return (
    <Overlay visible onDismiss={onDismiss} style={styles.frame}>
      <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radii.large,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.md, padding: spacing.xxl},
}));
