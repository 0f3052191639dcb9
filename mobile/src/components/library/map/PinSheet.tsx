import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { Library } from '@library/domain/schemas/library';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMinute } from '../../../hooks/useMinute';
import { radius, space, themedStyles } from '../../../theme';
import { IconButton } from '../../kit/Button';
import { Icon } from '../../kit/Icon';
import { Text } from '../../kit/Text';
import { LibraryRow } from '../LibraryRow';

interface Props {
  libraries: (Library & { km: number | null })[];
  maxHeight: number;
  onClose: () => void;
}

// The library's own background and handle announce themselves as sliders, which they are not.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** The card of the pin that was tapped, or of each library where several stand together. */
export function PinSheet({ libraries, maxHeight, onClose }: Props): ReactElement {
  const styles = useStyles();
  const now = useMinute();
  return (
    <BottomSheet
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={onClose}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <View style={styles.head}>
          <Text role="status" kind="chip" ink="inkSoft" style={styles.grow}>
            {libraries.length > 1 ? `${libraries.length} libraries here` : libraries[0]?.address}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {libraries.map((library) => (
          <View key={library.id} style={styles.card}>
            <LibraryRow library={library} now={now}>
              <Icon name="chevron-forward" ink="inkFaint" />
            </LibraryRow>
          </View>
        ))}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 -2px 16px -6px ${colors.scrim}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.lineStrong,
  },
  content: { paddingLeft: space.lg, paddingRight: space.xs },
  head: { flexDirection: 'row', alignItems: 'center' },
  card: { paddingRight: space.md, paddingBottom: space.xl },
  grow: { flex: 1 },
}));
