import { distanceTo, isLocated } from '@library/domain/distance';
import type { OpenStatus } from '@library/domain/hours/status';
import type { LibraryDetail } from '@library/domain/schemas/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { usePosition } from '../../../hooks/usePosition';
import { radius, space, themedStyles, toneColors, useColors } from '../../../theme';
import { Button } from '../../kit/Button';
import { Icon, type IconName } from '../../kit/Icon';
import { Tap, type TapProps } from '../../kit/Tap';
import { Text } from '../../kit/Text';
import { LibraryBadges } from '../LibraryBadges';
import { LibraryPicture } from '../LibraryPicture';
import { STATUS_TONES, statusRemarks } from '../StatusLine';
import { Gallery } from './Gallery';
import { linkTo, telephoneUrl } from './links';

function Shortcut({ icon, label, ...rest }: TapProps & { icon: IconName; label: string }): ReactElement {
  return (
    <Tap aria-label={label} {...rest} style={useStyles().shortcut}>
      <Icon name={icon} ink="accent" />
      <Text kind="chip" ink="accent">
        {label}
      </Text>
    </Tap>
  );
}

function StatusBox({ status }: { status: OpenStatus }): ReactElement {
  const styles = useStyles();
  const { color, backgroundColor } = toneColors(useColors(), STATUS_TONES[status.state]);
  const remarks = statusRemarks(status);
  return (
    <View role="status" style={[styles.line, styles.status, { backgroundColor }]}>
      <Icon name={status.state === 'closed' ? 'moon-outline' : 'time-outline'} size={22} color={color} />
      <View style={styles.grow}>
        <Text kind="row" style={{ color }}>
          {status.label}
        </Text>
        {Boolean(remarks) && (
          <Text kind="chip" style={{ color }}>
            {remarks}
          </Text>
        )}
      </View>
    </View>
  );
}

export function LibraryHeader({ library, status }: { library: LibraryDetail; status: OpenStatus }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const km = distanceTo(library, usePosition());
  const { id, name, area, address, email, website, photos } = library;
  const call = telephoneUrl(library.phone);
  return (
    <View style={styles.header}>
      <Gallery photos={photos} />
      <View style={styles.body}>
        <View style={styles.line}>
          {!photos.length && <LibraryPicture url={null} style={styles.emblem} />}
          <View style={[styles.grow, styles.names]}>
            {Boolean(area) && (
              <Text kind="eyebrow" ink="accent">
                {area}
              </Text>
            )}
            <Text kind={photos.length ? 'page' : 'title'} heading={2}>
              {name}
            </Text>
            {Boolean(address) && (
              <Text selectable ink="inkSoft">
                {address}
              </Text>
            )}
            <LibraryBadges id={id} km={km} />
          </View>
        </View>
        <StatusBox status={status} />
        {Boolean(call || email || website || isLocated(library)) && (
          <View style={styles.shortcuts}>
            {call && <Shortcut icon="call-outline" label="Call" {...linkTo(call)} />}
            {Boolean(email) && <Shortcut icon="mail-outline" label="Email" {...linkTo(`mailto:${email}`)} />}
            {Boolean(website) && <Shortcut icon="globe-outline" label="Website" {...linkTo(website)} />}
            {isLocated(library) && (
              <Shortcut icon="map-outline" label="Map" onPress={() => navigation.navigate('Map', { library: id })} />
            )}
          </View>
        )}
        <Button icon="search" label="Search this library" onPress={() => openTab('Search', { library: id })} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    backgroundColor: colors.card,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: colors.shadow,
  },
  body: { gap: space.md, padding: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { gap: 2 },
  emblem: { width: 72, height: 72, borderRadius: radius.card },
  status: { padding: space.md, borderRadius: radius.panel },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcut: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: 2,
    padding: space.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.field,
  },
  grow: { flex: 1 },
}));
