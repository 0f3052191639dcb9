import { formatName } from '@library/domain/formats';
import type { Edition, TitleDetail } from '@library/domain/schemas/title';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { Badge } from '../kit/Badge';
import { Button } from '../kit/Button';
import { FoldingCard } from '../kit/Card';
import { chosenState } from '../kit/Chip';
import { Icon } from '../kit/Icon';
import { Tap } from '../kit/Tap';
import { Text } from '../kit/Text';
import { formatIcon, standingOf } from '../search/FormatBadges';

const EDITIONS_AT_FIRST = 5;

interface Props {
  title: TitleDetail;
  onChoose: (titleId: string) => void;
}

const nameOf = ({ format, medium }: Pick<Edition, 'format' | 'medium'>): string => formatName(format, medium);

/** What can be had soonest first, then the newest. */
const bestFirst = (editions: Edition[]): Edition[] =>
  [...editions].sort(
    (a, b) =>
      Number(b.available) - Number(a.available) || Number(b.held) - Number(a.held) || (b.year ?? 0) - (a.year ?? 0),
  );

/** A tile for each format of the work: this edition for its own format, and the best edition for each other. */
export function FormatSwitch({ title, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const candidates = [title, ...bestFirst(title.editions)];
  const tiles = [...new Set(title.editions.map(nameOf))].map((name) =>
    candidates.find((edition) => nameOf(edition) === name)!,
  );
  if (tiles.length <= 1) return <Badge label={nameOf(title)} icon={formatIcon(title)} />;
  return (
    <View role="group" aria-label="Formats" style={styles.tiles}>
      {tiles.map((edition) => {
        const chosen = edition.id === title.id;
        const { label, tone } = standingOf(edition);
        return (
          <Tap
            key={nameOf(edition)}
            aria-label={`${nameOf(edition)}, ${label}`}
            {...chosenState(chosen)}
            onPress={() => onChoose(edition.id)}
            style={[styles.tile, chosen && styles.chosen]}
          >
            <Icon name={formatIcon(edition)} ink={chosen ? 'accent' : 'inkSoft'} />
            <Text kind="label" ink={chosen ? 'accent' : 'ink'}>
              {nameOf(edition)}
            </Text>
            <Text kind="meta" ink={tone === 'plain' ? 'inkSoft' : tone}>
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

/** The work's other editions in this title's format. */
export function OtherEditions({ title, onChoose }: Props): ReactElement | null {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const others = bestFirst(
    title.editions.filter((edition) => edition.id !== title.id && nameOf(edition) === nameOf(title)),
  );
  if (others.length === 0) return null;
  const shown = showsAll ? others : others.slice(0, EDITIONS_AT_FIRST);
  return (
    <FoldingCard title={`Other editions (${others.length})`} icon="copy-outline" startsClosed={title.available}>
      <View>
        {shown.map((edition) => (
          <Tap key={edition.id} role="link" onPress={() => onChoose(edition.id)} style={styles.edition}>
            <Text style={styles.grow}>
              {[edition.year, edition.publisher, edition.edition].filter(Boolean).join(' · ') || 'Undated edition'}
            </Text>
            <View>
              <Badge {...standingOf(edition)} />
            </View>
          </Tap>
        ))}
      </View>
      {shown.length < others.length && (
        <Button look="quiet" label={`Show all ${others.length}`} onPress={() => setShowsAll(true)} />
      )}
    </FoldingCard>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minWidth: 68,
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.panel,
    borderWidth: 1.5,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.page },
  edition: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  grow: { flex: 1 },
}));
