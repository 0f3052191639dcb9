import { formatName } from '@library/domain/formats';
import type { TitleBrief } from '@library/domain/schemas/title';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { Status } from '../../wording/loans';
import { Badge } from '../kit/Badge';
import { BookRow } from '../kit/BookRow';
import { Text } from '../kit/Text';

interface Props {
  title: TitleBrief;
  status: Status;
  detail: string;
  trailing?: ReactNode;
}

/** A loan or a reservation in a list. It leads to its title. */
export function LendingRow({ title, status, detail, trailing }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <BookRow book={title} onPress={() => navigation.navigate('Title', { id: title.id })} trailing={trailing}>
      <View style={styles.badges}>
        <Badge {...status} icon={status.tone === 'bad' ? 'alert-circle' : undefined} />
        <Badge label={formatName(title.format, title.medium)} />
      </View>
      <Text kind="meta" ink="inkSoft">
        {detail}
      </Text>
    </BookRow>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs } });
