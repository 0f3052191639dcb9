import { formatName, type Format, type Medium } from '@library/domain/formats';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Badge } from '../kit/Badge';
import type { IconName } from '../kit/Icon';

export interface Offer {
  format: Format;
  medium: Medium;
  held: boolean;
  available: boolean;
}

const MEDIUM_ICONS: Record<Medium, IconName> = {
  book: 'book-outline',
  spoken: 'disc-outline',
  music: 'musical-notes-outline',
  film: 'film-outline',
  other: 'cube-outline',
};

export function formatIcon({ format, medium }: Pick<Offer, 'format' | 'medium'>): IconName {
  if (format === 'print') return MEDIUM_ICONS[medium];
  return format === 'ebook' ? 'reader-outline' : 'headset-outline';
}

export function standingOf({ held, available }: Offer): { label: string; tone: 'good' | 'caution' | 'plain' } {
  if (!held) return { label: 'Not held', tone: 'plain' };
  return available ? { label: 'Available', tone: 'good' } : { label: 'All out', tone: 'caution' };
}

/** A badge for each format that the region holds. One that cannot be had now says so in words as well as colour. */
export function FormatBadges({ formats, children }: { formats: Offer[]; children?: ReactNode }): ReactElement {
  const held = formats.filter((offer) => offer.held);
  return (
    <View style={styles.badges}>
      {held.length === 0 && <Badge label="Not held" />}
      {held.map((offer) => {
        const name = formatName(offer.format, offer.medium);
        return (
          <Badge
            key={name}
            label={offer.available ? name : `${name} · out`}
            tone={standingOf(offer).tone}
            icon={formatIcon(offer)}
          />
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
