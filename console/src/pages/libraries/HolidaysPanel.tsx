import { isYearlyDate } from '@library/domain/hours/calendar';
import { LIBRARY_LIMITS } from '@library/domain/libraryFacts';
import type { HolidayCalendar } from '@library/domain/schemas/hours';
import type { ReactElement } from 'react';
import { putJson } from '../../api/http';
import { CheckField, FieldRow, TextField } from '../../components/kit/Fields';
import { Panel } from '../../components/kit/Page';
import { Answered } from '../../components/kit/States';
import { useAnswer } from '../../hooks/useAnswer';
import { DateField } from './form/fields';
import { Rows } from './form/Rows';
import { SharedForm } from './form/SharedForm';
import { withoutYear, withYear } from './form/sheet';

const PATH = '/staff/holidays';
const BLANK = { name: '', date: '', yearly: false };
type Values = { items: (typeof BLANK)[] };

const valuesOf = ({ items }: HolidayCalendar): Values => ({
  items: items.map(({ name, date }) => ({ name, date: withYear(date), yearly: isYearlyDate(date) })),
});

const save = ({ items }: Values, version: number): Promise<HolidayCalendar> =>
  putJson(PATH, {
    version,
    items: items.map(({ name, date, yearly }) => ({ name, date: yearly ? withoutYear(date) : date })),
  });

export function HolidaysPanel(): ReactElement {
  const calendar = useAnswer<HolidayCalendar>(PATH, undefined, { gcTime: 0 });
  return (
    <Panel title="Holidays" about="Every library closes on these days, unless it opts out or sets hours for the date.">
      <Answered query={calendar}>
        {(saved) => (
          <SharedForm
            {...{ saved, valuesOf, save }}
            labelOf={() => 'Holidays'}
            submitLabel="Save holidays"
            done="The holidays are saved."
          >
            <Rows name="items" noun="holiday" max={LIBRARY_LIMITS.holidays} blank={BLANK}>
              {(path) => (
                <FieldRow>
                  <TextField name={`${path}.name`} label="Holiday" required />
                  <DateField name={`${path}.date`} label="Date" required />
                  <div className="sm:pt-7.5">
                    <CheckField name={`${path}.yearly`} label="Every year" />
                  </div>
                </FieldRow>
              )}
            </Rows>
          </SharedForm>
        )}
      </Answered>
    </Panel>
  );
}
