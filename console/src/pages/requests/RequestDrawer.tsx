import {
  MAX_REQUEST_NOTE,
  REQUEST_MOVES,
  REQUEST_STATE_NAMES,
  REQUEST_STATE_TONES,
  type RequestState,
} from '@library/domain/requests';
import type { QueuedRequest } from '@library/domain/schemas/request';
import type { ReactElement } from 'react';
import { putJson } from '../../api/http';
import { Badge } from '../../components/kit/Badge';
import { SelectField, TextArea } from '../../components/kit/Fields';
import { Form } from '../../components/kit/Form';
import { Drawer } from '../../components/kit/Overlays';
import { Facts, Section } from '../../components/kit/Page';
import { useDates } from '../../hooks/useDates';

export function StateBadge({ state }: { state: RequestState }): ReactElement {
  return <Badge tone={REQUEST_STATE_TONES[state]}>{REQUEST_STATE_NAMES[state]}</Badge>;
}

export function RequestDrawer({ request, onClose }: { request: QueuedRequest; onClose: () => void }): ReactElement {
  const { moment } = useDates();
  const { state } = request;
  return (
    <Drawer title={request.title} onClose={onClose}>
      <Facts
        facts={{
          Author: request.author,
          Publisher: request.publisher,
          Year: request.year,
          ISBN: request.isbn,
          Member: `${request.memberName} (${request.memberNo})`,
          Library: request.libraryName,
          Asked: moment(request.createdAt),
          'Their note': request.note,
        }}
      />
      <Section title="Decision">
        <Form
          initial={{ state, staffNote: request.staffNote ?? '' }}
          onSubmit={(decision) => putJson(`/staff/requests/${request.id}`, decision).then(onClose)}
          done="Request saved"
          onCancel={onClose}
        >
          <SelectField
            first
            name="state"
            label="State"
            choices={[state, ...REQUEST_MOVES[state]].map((value) => ({ value, label: REQUEST_STATE_NAMES[value] }))}
          />
          <TextArea
            name="staffNote"
            label="Note to the member"
            hint="They see it in the app."
            maxLength={MAX_REQUEST_NOTE}
          />
        </Form>
      </Section>
    </Drawer>
  );
}
