import type { EResource } from '@library/domain/schemas/eresource';
import type { ReactElement } from 'react';
import { putJson } from '../../api/http';
import { TextField } from '../../components/kit/Fields';
import { Form } from '../../components/kit/Form';
import { Drawer } from '../../components/kit/Overlays';
import { Facts, Section } from '../../components/kit/Page';
import { Answered } from '../../components/kit/States';
import { Upload } from '../../components/kit/Upload';
import { toast } from '../../hooks/toasts';
import { useAnswer } from '../../hooks/useAnswer';
import { FileSummary, MEDIA_PICKER } from './FileSummary';

export function EResourceDrawer({ titleId, onClose }: { titleId: string; onClose: () => void }): ReactElement {
  const path = `/staff/eresources/${titleId}`;
  const query = useAnswer<EResource>(path, undefined, { gcTime: 0 });
  return (
    <Drawer title={query.data?.title ?? 'E-resource'} onClose={onClose}>
      <Answered query={query}>
        {(eresource) => (
          <>
            <FileSummary file={eresource} />
            <Section title="Lending">
              <Facts facts={{ 'On loan': eresource.activeLoans, Holds: eresource.holds }} />
              <Form
                initial={{ licences: eresource.licences }}
                onSubmit={(values) => putJson(path, values)}
                done="Licences saved"
              >
                <TextField
                  name="licences"
                  label="Licences"
                  type="number"
                  min={0}
                  required
                  hint="More make waiting holds ready. Fewer end nobody's loan, and 0 stops new loans."
                />
              </Form>
            </Section>
            <Section
              title="File"
              about="Loans and holds stay as they are. Members get the new file at their next download."
            >
              <Upload
                {...MEDIA_PICKER}
                label="Replace the file"
                path={`${path}/file`}
                method="PUT"
                onDone={() => toast('File replaced')}
              />
            </Section>
          </>
        )}
      </Answered>
    </Drawer>
  );
}
