import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, space, themedStyles } from '../../theme';
import { Button, IconButton } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

// On the web a modal gets its role and the keyboard's focus only once its animation has ended.
const ANIMATION = Platform.OS === 'web' ? 'none' : 'fade';

interface OverlayProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

function Overlay({
  title,
  onClose,
  centered,
  clear,
  children,
}: OverlayProps & { centered?: boolean; clear?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={ANIMATION}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, centered && styles.centered, !clear && styles.dimmed]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface SheetProps extends OverlayProps {
  /** Buttons that stay in view below the content. */
  footer?: ReactNode;
  /** For content that is a list of its own: the sheet takes its full height and does not scroll. */
  holdsList?: boolean;
  /** Takes its full height, so that content which changes does not move it. */
  tall?: boolean;
  /** Leaves the screen behind undimmed, for a live preview. */
  clear?: boolean;
}

/** A panel from the bottom edge. It shows for as long as it is rendered. */
export function Sheet({ title, onClose, footer, holdsList, tall, clear, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose} clear={clear}>
      <View style={[styles.sheet, (tall || holdsList) && styles.tall, { paddingBottom: bottom }]}>
        <View style={styles.head}>
          <Text kind="section" heading={2} style={styles.grow}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {holdsList ? (
          <View style={styles.grow}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

interface DialogProps extends OverlayProps {
  eyebrow?: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  busy?: boolean;
  error?: Error | null;
}

/** A question with two answers. It shows for as long as it is rendered. */
export function Dialog({
  eyebrow,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  onConfirm,
  onClose,
  busy,
  error,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay title={title} onClose={onClose} centered>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.dialogContent}>
        {Boolean(eyebrow) && (
          <Text kind="eyebrow" ink="accent">
            {eyebrow}
          </Text>
        )}
        <Text kind="title" heading={2}>
          {title}
        </Text>
        {Boolean(message) && <Text ink="inkSoft">{message}</Text>}
        {children}
        {error && <Notice message={error.message} />}
        <View style={styles.answers}>
          <Button look="outlined" label={cancelLabel} onPress={onClose} style={styles.grow} />
          <Button label={confirmLabel} busy={busy} onPress={onConfirm} style={styles.grow} />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centered: { justifyContent: 'center', alignItems: 'center' },
  dimmed: { backgroundColor: colors.scrim },
  sheet: {
    ...column,
    maxHeight: '88%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.18)',
  },
  tall: { height: '88%' },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  content: { padding: space.lg, paddingTop: 0, gap: space.md },
  footer: { flexDirection: 'row', gap: space.md, padding: space.lg, borderTopWidth: 1, borderColor: colors.line },
  grow: { flex: 1 },
  dialog: {
    flexGrow: 0,
    width: '88%',
    maxWidth: 420,
    maxHeight: '85%',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  dialogContent: { padding: space.xxl, gap: space.md },
  answers: { flexDirection: 'row', gap: space.md, marginTop: space.sm },
}));
