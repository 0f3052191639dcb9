import { WEEKDAYS } from '@library/domain/hours/calendar';
import { LIBRARY_LIMITS as MAX } from '@library/domain/libraryFacts';
import { RICH_TEXT_HINT } from '@library/domain/richText';
import { useField } from 'formik';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../../components/kit/Button';
import { CheckField, FieldRow, TextArea, TextField } from '../../../components/kit/Fields';

export const BLANK_NOTICE = { title: '', text: '', important: false, from: '', until: '' };
export const BLANK_EXCEPTION = { from: '', to: '', periods: '', note: '' };

export function DateField(field: ComponentProps<typeof TextField>): ReactElement {
  return <TextField type="date" max="2999-12-31" {...field} />;
}

export function RichTextField(field: { name: string; label: string; rows?: number }): ReactElement {
  return <TextArea rows={3} hint={RICH_TEXT_HINT} {...field} />;
}

export function WeekFields({ name }: { name: string }): ReactElement {
  const [{ value: week }, , { setValue }] = useField<string[]>(name);
  return (
    <div className="flex flex-col gap-2">
      <p className="text-xs text-ink-soft">
        Type hours as you would say them: “9-5”, “9:30-1, 2-6”, “10-5, 7am-10pm self-service”, “8pm-2am” or “24 hours”.
      </p>
      <div className="week-fields flex flex-col gap-2">
        {WEEKDAYS.map((weekday, at) => (
          <TextField key={weekday} name={`${name}.${at}`} label={weekday} placeholder="Closed" />
        ))}
      </div>
      <Button
        look="quiet"
        className="self-end"
        disabled={!week[0]}
        onClick={() => void setValue(week.map((day, at) => (at < 5 ? day || week[0]! : day)))}
      >
        Copy Monday to empty weekdays
      </Button>
    </div>
  );
}

export function ExceptionFields({ path }: { path: string }): ReactElement {
  return (
    <>
      <FieldRow>
        <DateField name={`${path}.from`} label="First day" required />
        <DateField name={`${path}.to`} label="Last day" hint="Leave empty for one day." />
      </FieldRow>
      <FieldRow>
        <TextField name={`${path}.periods`} label="Hours on those days" placeholder="Closed" />
        <TextField name={`${path}.note`} label="Reason" maxLength={MAX.name} />
      </FieldRow>
    </>
  );
}

export function NoticeFields({ path }: { path: string }): ReactElement {
  return (
    <>
      <TextField name={`${path}.title`} label="Headline" required />
      <RichTextField name={`${path}.text`} label="Text" />
      <FieldRow>
        <DateField name={`${path}.from`} label="Show from" hint="Leave empty for at once." />
        <DateField name={`${path}.until`} label="Show until" required />
      </FieldRow>
      <CheckField name={`${path}.important`} label="Important: show it first" />
    </>
  );
}
