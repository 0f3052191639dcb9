import type { LibraryRecord } from '@library/domain/schemas/libraryDraft';
import { getIn, useFormikContext } from 'formik';
import { CircleAlert } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { CallFailure, putJson } from '../../../api/http';
import { SharedForm } from '../form/SharedForm';
import { draftOf, sheetOf, type Sheet } from '../form/sheet';
import { Preview } from '../preview/Preview';
import './editor.css';
import { labelOf, PARTS, partWith, type Part } from './parts';

function PartChooser({ shown, onShow }: { shown: Part; onShow: (part: Part) => void }): ReactElement {
  const { errors, submitCount } = useFormikContext<Sheet>();
  return (
    <nav
      aria-label="Parts of the page"
      className="sticky -top-6 z-10 -mt-6 flex flex-wrap gap-x-6 border-b border-line-strong bg-white pt-2"
    >
      {PARTS.map((part) => (
        <button
          key={part.title}
          type="button"
          aria-current={part === shown || undefined}
          onClick={() => onShow(part)}
          className="-mb-px flex items-center gap-1 border-b-2 border-transparent py-3 font-medium text-ink-soft hover:text-ink aria-[current]:border-accent aria-[current]:text-accent"
        >
          {part.title}
          {submitCount > 0 && Object.keys(part.labels).some((path) => getIn(errors, path)) && (
            <CircleAlert role="img" aria-label="has a mistake" size={14} className="text-bad" />
          )}
        </button>
      ))}
    </nav>
  );
}

export function LibraryEditor({ library }: { library: LibraryRecord }): ReactElement {
  const [shown, setShown] = useState(PARTS[0]!);

  async function save(sheet: Sheet, version: number): Promise<LibraryRecord> {
    try {
      return await putJson<LibraryRecord>(`/staff/libraries/${library.id}`, { ...draftOf(sheet), version });
    } catch (error) {
      const [field = ''] = Object.keys((error instanceof CallFailure && error.body.fields) || {});
      setShown(partWith(field) ?? shown);
      throw error;
    }
  }

  return (
    <div className="library-editor">
      <SharedForm saved={library} valuesOf={sheetOf} save={save} labelOf={labelOf} done="The page is saved.">
        <div className="grid items-start gap-8 lg:grid-cols-[minmax(0,1fr)_390px]">
          <div className="flex min-w-0 flex-col gap-5">
            <PartChooser shown={shown} onShow={setShown} />
            {PARTS.map(
              (part) =>
                // Photos stay mounted, so that an upload under way survives a look at another part.
                (part === shown || 'photos' in part.labels) && (
                  <div key={part.title} hidden={part !== shown} className="flex flex-col gap-5">
                    <part.Fields />
                  </div>
                ),
            )}
          </div>
          <Preview forHours={'hours.week' in shown.labels} />
        </div>
      </SharedForm>
    </div>
  );
}
