import { REQUEST_STATE_NAMES, REQUEST_STATE_TONES } from '@library/domain/requests';
import type { PurchaseRequest } from '@library/domain/schemas/request';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { spellDay } from '../../wording/loans';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';

export function RequestCard({ request }: { request: PurchaseRequest }): ReactElement {
  const { title, author, publisher, year, state, createdAt, staffNote } = request;
  return (
    <Card>
      <View style={styles.book}>
        <Text kind="row">{title}</Text>
        <Text ink="inkSoft">{[author, publisher, year].filter(Boolean).join(' · ')}</Text>
      </View>
      <View style={styles.state}>
        <Badge label={REQUEST_STATE_NAMES[state]} tone={REQUEST_STATE_TONES[state]} />
        <Text kind="meta" ink="inkSoft">
          Asked {spellDay(createdAt)}
        </Text>
      </View>
      {staffNote !== null && <Notice tone="plain" title="Note from the library" message={staffNote} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  book: { gap: space.xs },
  state: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
