import { WEEKDAYS } from '@library/domain/hours/calendar';
import { LAST } from '@library/domain/hours/rules';
import { LIBRARY_LIMITS as MAX } from '@library/domain/libraryFacts';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { CheckField, CheckList, FieldRow, SelectField, TextField } from '../../../components/kit/Fields';
import { Section } from '../../../components/kit/Page';
import { BLANK_EXCEPTION, DateField, ExceptionFields, WeekFields } from '../form/fields';
import { Rows } from '../form/Rows';
import { BLANK_CLOSURE, type HoursSheet } from '../form/sheet';

const REPEATS = [
  { value: 'month', label: 'Every month' },
  { value: 'year', label: 'Every year' },
];
const WEEKDAY_CHOICES = WEEKDAYS.map((label, at) => ({ value: String(at), label }));
const WEEKS = [
  ...['1st', '2nd', '3rd', '4th', '5th'].map((label, at) => ({ value: String(at + 1), label })),
  { value: String(LAST), label: 'Last' },
];

export function HoursPart(): ReactElement {
  const [{ value: hours }] = useField<HoursSheet>('hours');
  return (
    <>
      <Section title="The usual week">
        <CheckField name="hours.listed" label="This library has regular hours" />
        {hours.listed ? (
          <WeekFields name="hours.week" />
        ) : (
          <TextField name="hours.text" label="Say instead" hint="Shown as written, with no “open now”." />
        )}
        <CheckField name="hours.followsHolidays" label="Closed on the region’s holidays" />
      </Section>
      <Section title="Closures and special openings" about="These dates win over every other rule.">
        <Rows name="hours.exceptions" noun="dated change" max={MAX.exceptions} blank={BLANK_EXCEPTION}>
          {(path) => <ExceptionFields path={path} />}
        </Rows>
      </Section>
      <Section title="Recurring closures" about="Such as the 2nd and 4th Monday, or a date every year.">
        <Rows name="hours.closures" noun="recurring closure" max={MAX.closures} blank={BLANK_CLOSURE}>
          {(path, { every }) => (
            <>
              <FieldRow>
                <SelectField name={`${path}.every`} label="Repeats" choices={REPEATS} />
                {every === 'month' ? (
                  <SelectField name={`${path}.weekday`} label="Day" choices={WEEKDAY_CHOICES} />
                ) : (
                  <DateField name={`${path}.date`} label="Date" hint="The year does not matter." required />
                )}
              </FieldRow>
              {every === 'month' && (
                <div className="*:flex *:flex-wrap *:items-center *:gap-x-5">
                  <CheckList name={`${path}.nth`} label="Which of the month" choices={WEEKS} />
                </div>
              )}
              <TextField name={`${path}.note`} label="Reason" />
            </>
          )}
        </Rows>
      </Section>
      <Section title="Seasons" about="Another week between two dates, such as summer or term time.">
        <Rows
          name="hours.seasons"
          noun="season"
          max={MAX.seasons}
          blank={{ name: '', from: '', to: '', yearly: true, week: hours.week }}
        >
          {(path) => (
            <>
              <TextField name={`${path}.name`} label="Name" required />
              <FieldRow>
                <DateField name={`${path}.from`} label="First day" required />
                <DateField name={`${path}.to`} label="Last day" required />
              </FieldRow>
              <CheckField name={`${path}.yearly`} label="On these dates every year" />
              <WeekFields name={`${path}.week`} />
            </>
          )}
        </Rows>
      </Section>
    </>
  );
}
