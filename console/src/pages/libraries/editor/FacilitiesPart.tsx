import { ACCESS_FACTS, ACCESS_LABELS, LIBRARY_LIMITS as MAX } from '@library/domain/libraryFacts';
import type { ReactElement } from 'react';
import { CheckField, FieldRow, SelectField, TextField } from '../../../components/kit/Fields';
import { Section } from '../../../components/kit/Page';
import { RichTextField, WeekFields } from '../form/fields';
import { Rows } from '../form/Rows';
import { BLANK_WEEK } from '../form/sheet';

const YES_OR_NO = [
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
];
const BLANK_ROOM = { name: '', description: '', ownHours: false, week: BLANK_WEEK };

function Named({ path, more = 'description' }: { path: string; more?: string }): ReactElement {
  return (
    <FieldRow>
      <TextField name={`${path}.name`} label="Name" required />
      <TextField name={`${path}.${more}`} label="Details" />
    </FieldRow>
  );
}

export function FacilitiesPart(): ReactElement {
  return (
    <>
      <Section title="Accessibility" about="What you leave unknown is never shown as “no”.">
        <div className="grid gap-4 sm:grid-cols-3">
          {ACCESS_FACTS.map((fact) => (
            <SelectField
              key={fact}
              name={`access.${fact}`}
              label={ACCESS_LABELS[fact]}
              blank="Unknown"
              choices={YES_OR_NO}
            />
          ))}
        </div>
        <RichTextField name="accessNote" label="More about access" />
      </Section>
      <Section title="Services" about="Members filter libraries by these names, so spell them alike everywhere.">
        <Rows name="services" noun="service" max={MAX.services} blank={{ name: '', detail: '' }} ordered>
          {(path) => <Named path={path} more="detail" />}
        </Rows>
      </Section>
    </>
  );
}

export function FloorsPart(): ReactElement {
  return (
    <Section title="Floor guide" about="A room is open whenever the library is, unless it has its own hours.">
      <Rows name="floors" noun="floor" max={MAX.floors} blank={{ name: '', description: '', rooms: [] }} ordered>
        {(floor) => (
          <>
            <Named path={floor} />
            <Rows name={`${floor}.rooms`} noun="room" max={MAX.roomsPerFloor} blank={BLANK_ROOM} ordered>
              {(room, { ownHours }) => (
                <>
                  <Named path={room} />
                  <CheckField name={`${room}.ownHours`} label="Has its own hours" />
                  {ownHours && <WeekFields name={`${room}.week`} />}
                </>
              )}
            </Rows>
          </>
        )}
      </Rows>
    </Section>
  );
}
