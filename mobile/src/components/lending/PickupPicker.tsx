import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { radius, space, TARGET, themedStyles, typeScale, useColors } from '../../theme';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Sheet } from '../kit/Sheet';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';

const LABEL = 'Pickup library';

interface Props {
  libraries: { id: string; name: string }[];
  chosenId: string;
  onChange: (libraryId: string) => void;
}

/** On iOS the picker is a tall wheel, so it opens in a sheet. Elsewhere it is a drop-down of its own. */
export function PickupPicker({ libraries, chosenId, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { inkSoft } = useColors();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const wheel = Platform.OS === 'ios';
  const chosenName = libraries.find(({ id }) => id === chosenId)?.name;
  const picker = (
    <Picker
      accessibilityLabel={LABEL}
      prompt={LABEL}
      selectedValue={chosenId}
      onValueChange={(id) => onChange(id)}
      dropdownIconColor={inkSoft}
      style={!wheel && styles.dropDown}
      itemStyle={styles.item}
    >
      {libraries.map(({ id, name }) => (
        <Picker.Item key={id} value={id} label={name} />
      ))}
    </Picker>
  );
  return (
    <View style={styles.field}>
      <Text aria-hidden kind="chip" ink="inkSoft">
        {LABEL}
      </Text>
      {wheel ? (
        <Tap aria-label={`${LABEL}: ${chosenName}`} onPress={() => setOpen(true)} style={[styles.box, styles.opener]}>
          <Text kind="lead" style={styles.grow}>
            {chosenName}
          </Text>
          <Icon name="chevron-down" />
        </Tap>
      ) : (
        <View style={styles.box}>{picker}</View>
      )}
      {open && (
        <Sheet title={LABEL} onClose={close} footer={<Button label="Done" onPress={close} style={styles.grow} />}>
          {picker}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.field,
  },
  dropDown: {
    minHeight: TARGET,
    borderWidth: 0,
    fontSize: typeScale.lead.fontSize,
    color: colors.ink,
    backgroundColor: colors.field,
  },
  item: { color: colors.ink },
  opener: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md },
  grow: { flex: 1 },
}));
