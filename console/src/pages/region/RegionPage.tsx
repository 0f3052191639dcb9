import type { RegionInfo } from '@library/domain/schemas/region';
import type { ReactElement } from 'react';
import { putJson } from '../../api/http';
import { FieldRow, SelectField, TextField } from '../../components/kit/Fields';
import { Form } from '../../components/kit/Form';
import { Page, Panel } from '../../components/kit/Page';
import { Answered } from '../../components/kit/States';
import { useAnswer } from '../../hooks/useAnswer';
import { HolidaysPanel } from '../libraries/HolidaysPanel';
import { NoticePanel } from './NoticePanel';

/** The browser's list can lack the zone in use, such as UTC or a newer spelling. */
const zonesWith = (current: string) =>
  [...new Set([current, ...Intl.supportedValuesOf('timeZone')])]
    .sort()
    .map((value) => ({ value, label: value.replaceAll('_', ' ') }));

export default function RegionPage(): ReactElement {
  const region = useAnswer<RegionInfo>('/region');
  return (
    <Page title="Region">
      <Panel title="Name and time zone">
        <Answered query={region}>
          {({ name, timeZone }) => (
            <Form
              initial={{ name, timeZone }}
              onSubmit={(values) => putJson('/staff/region', values)}
              done="The region is saved."
            >
              <FieldRow>
                <TextField
                  name="name"
                  label="Name"
                  hint="Members see it in the app and on the consent page."
                  required
                />
                <SelectField
                  name="timeZone"
                  label="Time zone"
                  hint="For due dates and opening hours, unless a library has its own."
                  choices={zonesWith(timeZone)}
                />
              </FieldRow>
            </Form>
          )}
        </Answered>
      </Panel>
      <HolidaysPanel />
      <NoticePanel />
    </Page>
  );
}
