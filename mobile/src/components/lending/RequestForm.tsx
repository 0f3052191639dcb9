import { alreadyHeld } from '@library/domain/requests';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { CallFailure } from '../../api/http';
import { useIsbnPrefill } from '../../hooks/useIsbnPrefill';
import { useRequestForm, type RequestValues } from '../../hooks/useRequestForm';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Field } from '../kit/Field';
import { Notice } from '../kit/Notice';
import { Scroll } from '../kit/Screen';
import { ChangeFailure, NoticeButton } from './ChangeFailure';
import { LeaveGuard } from './LeaveGuard';

function Duplicate({ message, titleId }: { message: string; titleId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice tone="caution" title="Already in the library" message={message}>
      <NoticeButton role="link" label="View the title" onPress={() => navigation.navigate('Title', { id: titleId })} />
    </Notice>
  );
}

interface Props {
  prefill: Partial<RequestValues> | undefined;
  onSent: () => void;
}

export function RequestForm({ prefill, onSent }: Props): ReactElement {
  const { form, sending } = useRequestForm(prefill);
  const { hint, match } = useIsbnPrefill(form);
  const sent = sending.isSuccess;
  // Leaving waits for this render, in which the guard is off.
  useEffect(() => void (sent && onSent()), [sent, onSent]);

  const refusal = sending.error instanceof CallFailure ? sending.error.body : undefined;
  const faulty = form.submitCount > 0 && !form.isValid;
  const field = (name: keyof RequestValues): Omit<ComponentProps<typeof Field>, 'label'> => ({
    value: form.values[name],
    onChangeText: (text) => {
      if (sending.isError) sending.reset();
      void form.setFieldValue(name, text);
    },
    onBlur: () => void (form.values[name] && form.setFieldTouched(name)),
    error: form.touched[name] && form.errors[name],
  });
  const duplicate = refusal?.code === 'duplicate_isbn';

  return (
    <Scroll>
      <Card>
        <Field
          label="ISBN (optional)"
          hint={hint}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
          {...field('isbn')}
        />
        {match?.held && !duplicate && <Duplicate titleId={match.titleId} message={alreadyHeld(match.title)} />}
        <Field label="Title" autoCapitalize="words" {...field('title')} />
        <Field label="Author" autoCapitalize="words" autoCorrect={false} {...field('author')} />
        <Field label="Publisher (optional)" autoCapitalize="words" {...field('publisher')} />
        <Field label="Year (optional)" inputMode="numeric" {...field('year')} />
        <Field label="Note (optional)" hint="Why you would like it, or which format" multiline {...field('note')} />
      </Card>
      {faulty && <Notice message="Please check the marked fields." />}
      {duplicate ? (
        <Duplicate titleId={String(refusal.titleId)} message={refusal.message} />
      ) : (
        <ChangeFailure change={sending} />
      )}
      <Button label="Submit request" busy={sending.isPending} onPress={() => form.handleSubmit()} />
      <LeaveGuard active={form.dirty && !sent} />
    </Scroll>
  );
}
