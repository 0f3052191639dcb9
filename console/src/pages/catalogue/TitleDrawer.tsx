import { formatName } from '@library/domain/formats';
import type { CatalogueRecord } from '@library/domain/schemas/catalogue';
import { BookOpen, ImageUp, Pencil } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { deleteJson, postJson } from '../../api/http';
import { Badge } from '../../components/kit/Badge';
import { Button, LinkButton } from '../../components/kit/Button';
import { Confirm, Dialog, Drawer } from '../../components/kit/Overlays';
import { Facts, Section } from '../../components/kit/Page';
import { Answered, Notice } from '../../components/kit/States';
import { Upload } from '../../components/kit/Upload';
import { useAction } from '../../hooks/useAction';
import { useAnswer } from '../../hooks/useAnswer';
import { Copies } from './Copies';
import { TitleForm } from './TitleForm';
import { fullTitle, imprint } from './wording';
import { Work } from './Work';

function CoverDialog({ title, onClose }: { title: CatalogueRecord; onClose: () => void }): ReactElement {
  const path = `/staff/titles/${title.id}/cover`;
  const remove = useAction(() => deleteJson(path).then(onClose), 'Cover removed');
  return (
    <Dialog title="Cover" onClose={onClose}>
      <Upload
        label="Cover picture"
        hint="JPEG, PNG or WebP, up to 25 MB"
        accept="image/*"
        method="PUT"
        path={path}
        onDone={onClose}
      />
      {title.coverUrl ? (
        <Button look="danger" busy={remove.isPending} onClick={() => remove.mutate()}>
          Remove the cover
        </Button>
      ) : (
        <p className="text-ink-soft">Without a picture, the app draws a cover from the title and author.</p>
      )}
    </Dialog>
  );
}

function Summary({ title, onEdit }: { title: CatalogueRecord; onEdit: () => void }): ReactElement {
  const [choosingCover, setChoosingCover] = useState(false);
  return (
    <section aria-label="Details" className="flex flex-col gap-4">
      <div className="flex gap-4">
        <div className="grid h-30 w-20 shrink-0 place-items-center overflow-hidden rounded-lg bg-canvas text-line-strong">
          {title.coverUrl ? (
            <img src={title.coverUrl} alt="Cover" className="h-30 w-20 object-contain" />
          ) : (
            <BookOpen aria-hidden />
          )}
        </div>
        <div className="flex min-w-0 flex-col items-start gap-1 wrap-anywhere">
          <p className="font-medium">{title.author || 'No author'}</p>
          <p className="text-ink-soft">{imprint(title)}</p>
          <Badge>{formatName(title.format, title.medium)}</Badge>
          <div className="mt-auto flex flex-wrap gap-2 pt-2">
            <Button icon={Pencil} onClick={onEdit}>
              Edit details
            </Button>
            <Button icon={ImageUp} onClick={() => setChoosingCover(true)}>
              Change cover
            </Button>
          </div>
        </div>
      </div>
      <Facts facts={{ ISBN: title.isbn, Category: title.category, Series: title.series, Edition: title.edition }} />
      {choosingCover && <CoverDialog title={title} onClose={() => setChoosingCover(false)} />}
    </section>
  );
}

function FileAndLicences({ title }: { title: CatalogueRecord }): ReactElement {
  const search = new URLSearchParams({ q: title.title.slice(0, 100), format: title.format });
  return (
    <Section
      title="File and licences"
      about="Members can borrow it once it has both."
      actions={<LinkButton to={`/eresources?${search}`}>Open in E-resources</LinkButton>}
    />
  );
}

function Withdrawal({ title }: { title: CatalogueRecord }): ReactElement {
  const [asking, setAsking] = useState(false);
  const restore = useAction(() => postJson(`/staff/titles/${title.id}/restore`), 'Title restored');
  const button = title.withdrawn ? (
    <Button busy={restore.isPending} onClick={() => restore.mutate()}>
      Restore title
    </Button>
  ) : (
    <Button look="danger" onClick={() => setAsking(true)}>
      Withdraw title
    </Button>
  );
  return (
    <Section title={title.withdrawn ? 'Withdrawn' : 'In the catalogue'} actions={button}>
      {asking && (
        <Confirm
          title="Withdraw this title?"
          confirmLabel="Withdraw"
          done="Title withdrawn"
          onConfirm={() => postJson(`/staff/titles/${title.id}/withdraw`)}
          onClose={() => setAsking(false)}
        >
          Members will no longer find it. Its copies and loan history are kept, and you can restore it.
        </Confirm>
      )}
    </Section>
  );
}

interface Props {
  id: string;
  onOpen: (id: string) => void;
  onClose: () => void;
}

export function TitleDrawer({ id, onOpen, onClose }: Props): ReactElement {
  const record = useAnswer<CatalogueRecord>(`/staff/titles/${encodeURIComponent(id)}`);
  const [editing, setEditing] = useState(false);
  const stopEditing = (): void => setEditing(false);
  return (
    <Drawer title={record.data ? fullTitle(record.data) : 'Title'} onClose={onClose}>
      <Answered query={record}>
        {(title) => (
          <>
            {title.withdrawn && <Notice tone="caution">This title is withdrawn, so members do not see it.</Notice>}
            <Summary title={title} onEdit={() => setEditing(true)} />
            {title.format === 'print' ? <Copies title={title} /> : <FileAndLicences title={title} />}
            <Work title={title} onOpen={onOpen} />
            <Withdrawal title={title} />
            {editing && (
              <Drawer title="Edit details" onClose={stopEditing}>
                <TitleForm title={title} onSaved={stopEditing} onCancel={stopEditing} />
              </Drawer>
            )}
          </>
        )}
      </Answered>
    </Drawer>
  );
}
