import { counted } from '@library/domain/counts';
import { POPULARITY_DAYS } from '@library/domain/limits';
import type { TitleDetail } from '@library/domain/schemas/title';
import type { ReactElement } from 'react';
import { useStackedSearch } from '../../hooks/useStackedSearch';
import { byteSize } from '../../wording/sizes';
import { languageName } from '../../wording/titles';
import { Fact, FoldingCard } from '../kit/Card';
import { Chip, ChipGroup } from '../kit/Chip';
import { Text } from '../kit/Text';

const MOST_SUBJECTS = 12;

/** The description, the series and subjects as searches, and the record's facts. */
export function About({ title }: { title: TitleDetail }): ReactElement {
  const openSearch = useStackedSearch();
  const { description, series, subjects, eresource, loanCount30d } = title;
  const tags = [...new Set([series, ...subjects.slice(0, MOST_SUBJECTS)].filter(Boolean))];
  return (
    <>
      {(Boolean(description) || tags.length > 0) && (
        <FoldingCard title="About" icon="document-text-outline">
          {Boolean(description) && (
            <Text kind="lead" selectable>
              {description}
            </Text>
          )}
          {tags.length > 0 && (
            <ChipGroup>
              {tags.map((tag) => (
                <Chip
                  key={tag}
                  role="link"
                  icon={tag === series ? 'layers-outline' : undefined}
                  label={tag}
                  onPress={() => openSearch({ q: tag })}
                />
              ))}
            </ChipGroup>
          )}
        </FoldingCard>
      )}
      <FoldingCard title="Details" icon="information-circle-outline">
        <Fact label="With" value={title.contributors.join(', ')} />
        <Fact label="Publisher" value={title.publisher} />
        <Fact label="Year" value={title.year} />
        <Fact label="Edition" value={title.edition} />
        <Fact label="Language" value={title.language && languageName(title.language)} />
        <Fact label="ISBN" value={title.isbn} />
        <Fact label="Licences" value={eresource && `${eresource.licences}, with ${eresource.activeLoans} on loan`} />
        <Fact label="Download" value={eresource && byteSize(eresource.fileSize)} />
        <Fact label="Borrowed" value={`${counted(loanCount30d, 'time')} in ${POPULARITY_DAYS} days`} />
      </FoldingCard>
    </>
  );
}
