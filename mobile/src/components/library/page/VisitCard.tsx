import { isLocated, type Point } from '@library/domain/distance';
import { centredOn } from '@library/domain/mapView';
import type { Library, LibraryDetail } from '@library/domain/schemas/library';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLibraries } from '../../../hooks/useLibraries';
import { usePosition } from '../../../hooks/usePosition';
import { radius } from '../../../theme';
import { FoldingCard } from '../../kit/Card';
import type { IconName } from '../../kit/Icon';
import { Tap } from '../../kit/Tap';
import { LibraryMap } from '../map/LibraryMap';
import { Measured } from '../Measured';
import { Entry } from './Entry';
import { linkTo, telephoneUrl } from './links';
import { RichText } from './RichText';

function SmallMap({ library }: { library: Library & Point }): ReactElement {
  const navigation = useNavigation();
  const position = usePosition();
  const { data: all } = useLibraries();
  const { id, lat, lng } = library;
  const camera = useMemo(() => centredOn({ lat, lng }), [lat, lng]);
  const pins = useMemo(
    () => [library, ...(all ?? []).filter(isLocated).filter((other) => other.id !== library.id)],
    [library, all],
  );
  return (
    <Tap aria-label="Show on the map" onPress={() => navigation.navigate('Map', { library: id })}>
      <View aria-hidden style={styles.still}>
        <Measured style={styles.map}>
          {(size) => <LibraryMap pins={pins} size={size} camera={camera} position={position} chosenIds={[id]} />}
        </Measured>
      </View>
    </Tap>
  );
}

export function VisitCard({ library }: { library: LibraryDetail }): ReactElement | null {
  const { address, transit, parking } = library;
  if (!isLocated(library) && !address && !transit && !parking) return null;
  return (
    <FoldingCard title="Getting here" icon="location-outline">
      {isLocated(library) && <SmallMap library={library} />}
      {Boolean(address) && <Entry icon="business-outline" title="Address" detail={address} />}
      {Boolean(transit) && (
        <Entry icon="bus-outline" title="Public transport">
          <RichText source={transit} />
        </Entry>
      )}
      {Boolean(parking) && (
        <Entry icon="car-outline" title="Parking">
          <RichText source={parking} />
        </Entry>
      )}
    </FoldingCard>
  );
}

export function ContactCard({ library: { phone, email, website } }: { library: LibraryDetail }): ReactElement | null {
  const ways: { icon: IconName; text: string; url: string | undefined }[] = [
    { icon: 'call-outline', text: phone, url: telephoneUrl(phone) },
    { icon: 'mail-outline', text: email, url: `mailto:${email}` },
    { icon: 'globe-outline', text: website.replace(/^https?:\/\/(www\.)?|\/$/g, ''), url: website },
  ];
  if (!phone && !email && !website) return null;
  return (
    <FoldingCard title="Contact" icon="chatbubble-ellipses-outline">
      <View>
        {ways
          .filter(({ text }) => text)
          .map(({ icon, text, url }) =>
            url ? (
              <Tap key={icon} {...linkTo(url)}>
                <Entry icon={icon} title={text} />
              </Tap>
            ) : (
              <Entry key={icon} icon={icon} title={text} />
            ),
          )}
      </View>
    </FoldingCard>
  );
}

const styles = StyleSheet.create({
  still: { pointerEvents: 'none' },
  map: { height: 170, overflow: 'hidden', borderRadius: radius.panel },
});
