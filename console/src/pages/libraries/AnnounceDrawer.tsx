import type { ReactElement } from 'react';
import { postJson } from '../../api/http';
import { Button } from '../../components/kit/Button';
import { CheckList, SelectField } from '../../components/kit/Fields';
import { Form } from '../../components/kit/Form';
import { Drawer } from '../../components/kit/Overlays';
import { toast } from '../../hooks/toasts';
import { useLibraryChoices } from '../../hooks/useLibraryChoices';
import { BLANK_EXCEPTION, BLANK_NOTICE, ExceptionFields, NoticeFields } from './form/fields';
import { readException, readingDays, readNotice } from './form/sheet';

const KINDS = [
  { value: 'exception', label: 'A closure or special opening' },
  { value: 'notice', label: 'A notice' },
  { value: 'both', label: 'Both' },
];
const BLANK = { kind: 'exception', exception: BLANK_EXCEPTION, notice: BLANK_NOTICE, libraryIds: [] as string[] };

export function AnnounceDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const { own } = useLibraryChoices();
  const everyId = own.map(({ value }) => value);

  async function post({ kind, exception, notice, libraryIds }: typeof BLANK): Promise<void> {
    if (!libraryIds.length) throw new Error('Choose at least one library.');
    const { posted } = await postJson<{ posted: number }>('/staff/libraries/announcements', {
      libraryIds,
      ...(kind !== 'notice' && { exception: readingDays((readDay) => readException(exception, 'exception', readDay)) }),
      ...(kind !== 'exception' && { notice: readNotice(notice) }),
    });
    toast(`Posted to ${posted} ${posted === 1 ? 'library' : 'libraries'}.`);
    onClose();
  }

  return (
    <Drawer title="Post a closure or notice" onClose={onClose}>
      <Form initial={BLANK} onSubmit={post} submitLabel="Post">
        {({ values: { kind, libraryIds }, setFieldValue }) => {
          const allChosen = libraryIds.length === everyId.length;
          return (
            <>
              <SelectField name="kind" label="What to post" choices={KINDS} first />
              {kind !== 'notice' && <ExceptionFields path="exception" />}
              {kind !== 'exception' && <NoticeFields path="notice" />}
              <div className="relative border-t border-line pt-4">
                <Button
                  look="quiet"
                  className="absolute top-1.5 right-0"
                  onClick={() => void setFieldValue('libraryIds', allChosen ? [] : everyId)}
                >
                  {allChosen ? 'Choose none' : 'Choose all'}
                </Button>
                <CheckList name="libraryIds" label="Libraries" choices={own} />
              </div>
            </>
          );
        }}
      </Form>
    </Drawer>
  );
}
