import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CAN_SCAN } from '../../device/canScan';
import { space } from '../../theme';
import { IconButton } from '../kit/Button';
import { Field } from '../kit/Field';

const PAUSE_MS = 140;
const MAX_LENGTH = 200;

interface Props {
  /** The query in force. The box takes it over only when it came from elsewhere, so it never disturbs typing. */
  query?: string;
  /** Called at each pause in typing. Without it the box empties after a search, as a shortcut to Search does. */
  onType?: (query: string) => void;
  onSubmit: (query: string) => void;
  /** Adds a Back button before the box. */
  onBack?: () => void;
  /** Buttons between the box and the search button. */
  children?: ReactNode;
}

/** Holds its own text, so a keystroke draws only the box and an input method's half-made syllable is left alone. */
export function QueryField({ query = '', onType, onSubmit, onBack, children }: Props): ReactElement {
  const navigation = useNavigation();
  const [text, setText] = useState(query);
  const sent = useRef(query);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const latestOnType = useRef(onType);

  useEffect(() => {
    latestOnType.current = onType;
  });
  useEffect(() => {
    if (query === sent.current) return;
    clearTimeout(pause.current);
    sent.current = query;
    setText(query);
  }, [query]);
  useEffect(() => () => clearTimeout(pause.current), []);

  const type = (typed: string): void => {
    setText(typed);
    clearTimeout(pause.current);
    if (onType) pause.current = setTimeout(() => latestOnType.current?.((sent.current = typed.trim())), PAUSE_MS);
  };
  const submit = (): void => {
    clearTimeout(pause.current);
    Keyboard.dismiss();
    onSubmit((sent.current = text.trim()));
    if (!onType) setText('');
  };

  const scanButton = CAN_SCAN && (
    <IconButton icon="barcode-outline" label="Scan a barcode" onPress={() => navigation.navigate('Scan')} />
  );
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="chevron-back" label="Back" ink="accent" onPress={onBack} style={styles.back} />}
      <Field
        label="Search"
        hideLabel
        placeholder="Title, author or ISBN"
        value={text}
        maxLength={MAX_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={type}
        onSubmitEditing={submit}
        trailing={
          text ? (
            <IconButton icon="close-circle" label="Clear text" ink="inkFaint" onPress={() => type('')} />
          ) : (
            scanButton
          )
        }
        style={styles.field}
      />
      {children}
      <IconButton look="filled" icon="search" label="Search" onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  back: { marginLeft: -space.md, marginRight: -space.sm },
  field: { flex: 1 },
});
