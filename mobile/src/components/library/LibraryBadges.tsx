import { formatKm } from '@library/domain/distance';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../hooks/useMember';
import { space } from '../../theme';
import { Badge } from '../kit/Badge';

/** How far a library is, and whether it is the member's own. */
export function LibraryBadges({ id, km }: { id: string; km: number | null }): ReactElement | null {
  const isHome = useMember()?.homeLibraryId === id;
  if (km === null && !isHome) return null;
  return (
    <View style={styles.badges}>
      {km !== null && <Badge icon="navigate-outline" label={formatKm(km)} />}
      {isHome && <Badge icon="home-outline" tone="accent" label="Home library" />}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: 2 } });
