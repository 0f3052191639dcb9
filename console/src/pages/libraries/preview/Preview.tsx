import type { LibraryDetail } from '@library/domain/schemas/library';
import type { LibraryDraft } from '@library/domain/schemas/libraryDraft';
import { useFormikContext } from 'formik';
import { useEffect, useState, type ReactElement } from 'react';
import { failureCode, postJson } from '../../../api/http';
import { Loading } from '../../../components/kit/States';
import { draftOf, type Sheet } from '../form/sheet';
import { Calendar } from './Calendar';
import { PhonePage } from './PhonePage';

const TYPING_PAUSE_MS = 300;

interface Previewed {
  /** The latest draft that the server accepted, and its page. */
  latest?: { draft: LibraryDraft; page: LibraryDetail };
  paused?: string;
}

function usePreview(sheet: Sheet): Previewed {
  const [previewed, setPreviewed] = useState<Previewed>({});
  useEffect(() => {
    let current = true;
    const timer = setTimeout(async () => {
      try {
        const draft = draftOf({ ...sheet, photos: sheet.photos.map((one) => ({ ...one, alt: one.alt || 'Photo' })) });
        const page = await postJson<LibraryDetail>('/staff/libraries/preview', draft);
        if (current) setPreviewed({ latest: { draft, page } });
      } catch (error) {
        const unfinished = failureCode(error) === 'invalid';
        const paused = unfinished ? 'Paused: a field is unfinished. Save shows which.' : (error as Error).message;
        if (current) setPreviewed(({ latest }) => ({ latest, paused }));
      }
    }, TYPING_PAUSE_MS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [sheet]);
  return previewed;
}

/** What the unsaved form would give members: the page, or while the hours are edited, their calendar. */
export function Preview({ forHours }: { forHours: boolean }): ReactElement {
  const { latest, paused } = usePreview(useFormikContext<Sheet>().values);
  return (
    <div className="top-0 flex h-[calc(100dvh-11rem)] flex-col gap-3 lg:sticky">
      <p role="status" className={`text-center text-xs font-medium ${paused ? 'text-caution' : 'text-ink-soft'}`}>
        {paused ?? (forHours ? 'What these rules produce' : 'Live preview. Members see it once you save.')}
      </p>
      <section
        aria-label="Preview"
        tabIndex={0}
        className={`relative flex-1 overflow-y-auto bg-parchment wrap-break-word ${forHours ? 'rounded-xl border border-line' : 'rounded-4xl ring-4 ring-sidebar'}`}
      >
        {!latest && !paused && <Loading />}
        {latest &&
          (forHours ? <Calendar draft={latest.draft} today={latest.page.today} /> : <PhonePage page={latest.page} />)}
      </section>
    </div>
  );
}
