import { LIBRARY_LIMITS as MAX } from '@library/domain/libraryFacts';
import type { ReactElement } from 'react';
import { FieldRow, TextField } from '../../../components/kit/Fields';
import { Section } from '../../../components/kit/Page';
import { BLANK_NOTICE, DateField, NoticeFields, RichTextField } from '../form/fields';
import { Rows } from '../form/Rows';

const BLANK_EVENT = { title: '', text: '', place: '', date: '', starts: '', ends: '' };

export function NewsPart(): ReactElement {
  return (
    <>
      <Section title="Notices" about="Each leaves the page by itself after its last day.">
        <Rows name="notices" noun="notice" max={MAX.notices} blank={BLANK_NOTICE}>
          {(path) => <NoticeFields path={path} />}
        </Rows>
      </Section>
      <Section title="Events" about="Shown soonest first, until they end.">
        <Rows name="events" noun="event" max={MAX.events} blank={BLANK_EVENT}>
          {(path) => (
            <>
              <FieldRow>
                <TextField name={`${path}.title`} label="Title" required />
                <TextField name={`${path}.place`} label="Where" />
              </FieldRow>
              <FieldRow>
                <DateField name={`${path}.date`} label="Date" required />
                <TextField name={`${path}.starts`} label="Starts" type="time" />
                <TextField name={`${path}.ends`} label="Ends" type="time" />
              </FieldRow>
              <RichTextField name={`${path}.text`} label="Text" />
            </>
          )}
        </Rows>
      </Section>
    </>
  );
}
