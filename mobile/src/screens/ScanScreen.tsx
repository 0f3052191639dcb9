import { toIsbn13 } from '@library/domain/isbn';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { searchWorks } from '../api/catalogue';
import { Button } from '../components/kit/Button';
import { Field } from '../components/kit/Field';
import { Notice } from '../components/kit/Notice';
import { Screen, Scroll } from '../components/kit/Screen';
import { Text } from '../components/kit/Text';
import { BarcodeCamera, useCameraAccess } from '../device/barcodeCamera';
import { titleToOpen } from '../hooks/useOpenWork';
import { radius, space, themedStyles } from '../theme';

export default function ScanScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const camera = useCameraAccess();
  const focused = useIsFocused();
  const [typed, setTyped] = useState('');
  const [mistyped, setMistyped] = useState(false);
  const lastSeen = useRef<string>(undefined);

  const lookUp = useMutation({
    mutationFn: async (isbn: string) =>
      (await searchWorks({ q: isbn })).items.find(({ formats }) => formats.some(({ held }) => held)),
    onSuccess: (work) => work && navigation.dispatch(StackActions.replace('Title', { id: titleToOpen(work) })),
  });
  // The camera reports a barcode for as long as it sees it, and sees price and shop codes too.
  const onCode = (digits: string): void => {
    const isbn = toIsbn13(digits);
    if (isbn && isbn !== lastSeen.current) lookUp.mutate((lastSeen.current = isbn));
  };
  const onTyped = (): void => {
    const isbn = toIsbn13(typed);
    setMistyped(!isbn);
    if (isbn) lookUp.mutate(isbn);
  };

  return (
    <Screen title="Scan a book">
      <Scroll>
        {camera.state === 'allowed' && (
          <>
            <View style={styles.finder}>
              {focused && <BarcodeCamera onCode={lookUp.isPending ? undefined : onCode} />}
              <View style={styles.aim} />
            </View>
            <Text ink="inkSoft" centered>
              Hold the barcode on the back of the book inside the frame.
            </Text>
          </>
        )}
        {(camera.state === 'unasked' || camera.state === 'refused') && (
          <Notice
            tone="accent"
            message="The camera reads the barcode on the back of a book. No picture is kept or sent."
          >
            <Button
              label={camera.state === 'refused' ? 'Allow the camera in Settings' : 'Use the camera'}
              onPress={camera.ask}
            />
          </Notice>
        )}
        {lookUp.isError && (
          <Notice message={lookUp.error.message}>
            <Button look="outlined" label="Retry" onPress={() => lookUp.mutate(lookUp.variables)} />
          </Notice>
        )}
        {lookUp.isSuccess && !lookUp.data && (
          <Notice tone="caution" title="Not held" message={`No library in the region has ISBN ${lookUp.variables}.`}>
            <Button
              label="Add to purchase request"
              onPress={() => navigation.navigate('NewRequest', { isbn: lookUp.variables })}
            />
          </Notice>
        )}
        <Field
          label="ISBN"
          hint="The 10 or 13 digits above the barcode"
          error={mistyped && 'That is not an ISBN. Check each digit.'}
          value={typed}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={setTyped}
          onSubmitEditing={onTyped}
        />
        <Button look="outlined" label="Look up" busy={lookUp.isPending} onPress={onTyped} />
      </Scroll>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  finder: {
    aspectRatio: 4 / 3,
    padding: 2 * space.xxl,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.idle,
  },
  aim: { flex: 1, borderWidth: 3, borderRadius: radius.panel, borderColor: colors.accent },
}));
