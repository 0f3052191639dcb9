import { MAX_MEDIA_GB } from '@library/domain/eresources';
import { formatName } from '@library/domain/formats';
import type { EResource, MediaUpload } from '@library/domain/schemas/eresource';
import type { ReactElement } from 'react';
import { Badge } from '../../components/kit/Badge';
import { Notice } from '../../components/kit/States';
import { Cover } from './Cover';

export const MEDIA_PICKER = {
  accept: '.epub,.m4b,.m4a,.mp3,.zip',
  hint: `An EPUB, or an audiobook as M4B, MP3 or a zip of tracks. Up to ${MAX_MEDIA_GB}\u00a0GB, without DRM.`,
};

const MEGABYTES = new Intl.NumberFormat('en', { style: 'unit', unit: 'megabyte', maximumFractionDigits: 1 });

/** A file's cover and facts, and what was left out of it. */
export function FileSummary({ file }: { file: EResource | MediaUpload }): ReactElement {
  return (
    <>
      <div className="flex gap-4">
        <Cover of={file} size="drawer" />
        <div className="flex min-w-0 flex-col items-start gap-1.5">
          <Badge tone="accent">{formatName(file.format)}</Badge>
          <p className="max-w-full font-medium wrap-break-word">{file.fileName}</p>
          <p className="text-ink-soft">{file.extent}</p>
          <p className="text-ink-soft">{MEGABYTES.format(Math.max(0.1, file.fileSize / 1e6))} to download</p>
        </div>
      </div>
      {file.warnings.length > 0 && (
        <Notice tone="caution">
          <ul className="flex flex-col gap-1">
            {file.warnings.map((warning) => (
              <li key={warning}>{warning}</li>
            ))}
          </ul>
        </Notice>
      )}
    </>
  );
}
