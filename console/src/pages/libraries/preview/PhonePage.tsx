import { addDays, shortDate } from '@library/domain/hours/calendar';
import { ACCESS_FACTS, ACCESS_LABELS } from '@library/domain/libraryFacts';
import type { LibraryDetail } from '@library/domain/schemas/library';
import { Children, type ReactElement, type ReactNode } from 'react';
import { TONES } from '../../../components/kit/Badge';
import { StatusBadge } from '../StatusBadge';
import { hoursOf, isUnusual } from './days';
import { RichText } from './RichText';

/** Left out when it has nothing in it, as in the app. */
function Card({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    Children.toArray(children).some(Boolean) && (
      <div className="flex flex-col gap-2 rounded-2xl bg-white p-4 shadow-xs">
        <h4 className="text-lg font-semibold">{title}</h4>
        {children}
      </div>
    )
  );
}

function Entry({ name, notes }: { name: string; notes: string[] }): ReactElement {
  return (
    <p>
      <span className="block font-medium">{name}</span>
      <span className="text-ink-soft">{notes.filter(Boolean).join(' · ')}</span>
    </p>
  );
}

function Pair({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <p className="flex justify-between gap-4">
      <span className="shrink-0">{name}</span>
      <span className="min-w-0 text-right text-ink-soft">{value}</span>
    </p>
  );
}

const formatted = (source: string): ReactNode => source && <RichText source={source} />;

function Gallery({ photos }: Pick<LibraryDetail, 'photos'>): ReactElement {
  return (
    <div role="group" aria-label="Gallery" tabIndex={0} className="flex snap-x snap-mandatory overflow-x-auto">
      {photos.map(({ url, alt, caption }, at) => (
        <figure key={at} className="w-full shrink-0 snap-start">
          <img src={url} alt={alt} className="aspect-video w-full object-cover" />
          <figcaption className="px-4 pt-2 text-xs text-ink-soft">{caption}</figcaption>
        </figure>
      ))}
    </div>
  );
}

/** A library's page at the width of a phone, from the same answer that the app draws. */
export function PhonePage({ page }: { page: LibraryDetail }): ReactElement {
  const nextWeek = addDays(page.today, 7);
  const days = page.schedule.filter((day) => day.date < nextWeek || isUnusual(day));
  return (
    <>
      {page.photos.length > 0 && <Gallery photos={page.photos} />}
      <div className="flex flex-col gap-3 p-4">
        <div className="flex flex-col items-start gap-1.5 pt-2 *:max-w-full">
          <h3 className="text-2xl font-bold">{page.name}</h3>
          <p className="text-ink-soft">{page.area}</p>
          <StatusBadge outlook={page.outlook} />
        </div>
        {page.notices.map(({ title, text, important }, at) => (
          <div key={at} className={`rounded-xl p-3 ${important ? TONES.caution : 'bg-white'}`}>
            <p className="font-semibold">{title}</p>
            {formatted(text)}
          </div>
        ))}
        <Card title="About">{formatted(page.intro)}</Card>
        <Card title="Opening hours">
          {!page.outlook && <p>{page.hours}</p>}
          {days.map((day) => (
            <Pair
              key={day.date}
              name={shortDate(day.date)}
              value={[hoursOf(day), day.note].filter(Boolean).join(' · ')}
            />
          ))}
        </Card>
        <Card title="Events">
          {page.events.map(({ title, date, starts, ends, place, text }, at) => (
            <div key={at}>
              <Entry name={title} notes={[shortDate(date), [starts, ends].filter(Boolean).join('–'), place]} />
              {formatted(text)}
            </div>
          ))}
        </Card>
        <Card title="Services">
          {page.serviceDetails.map(({ name, detail }, at) => (
            <Entry key={at} name={name} notes={[detail]} />
          ))}
        </Card>
        <Card title="Floor guide">
          {page.floors.map(({ name, description, rooms }, level) => (
            <div key={level} className="flex flex-col gap-2">
              <Entry name={name} notes={[description]} />
              {rooms.map((room, at) => (
                <div key={at} className="border-l-2 border-line pl-3">
                  <Entry name={room.name} notes={[room.description, room.hours]} />
                </div>
              ))}
            </div>
          ))}
        </Card>
        <Card title="Accessibility">
          {ACCESS_FACTS.filter((fact) => page.access[fact] !== null).map((fact) => (
            <Pair key={fact} name={ACCESS_LABELS[fact]} value={page.access[fact] ? 'Yes' : 'No'} />
          ))}
          {formatted(page.accessNote)}
        </Card>
        <Card title="Joining and borrowing">{formatted(page.joining)}</Card>
        <Card title="Getting there">
          {page.address && <p className="font-medium">{page.address}</p>}
          {formatted(page.transit)}
          {formatted(page.parking)}
        </Card>
        <Card title="Contact">
          {[page.phone, page.email, page.website].filter(Boolean).map((way, at) => (
            <p key={at} className="font-medium text-accent">
              {way}
            </p>
          ))}
        </Card>
      </div>
    </>
  );
}
