import { REQUEST_RULES, yearRule, type FieldRule } from '@library/domain/requests';
import type { PurchaseRequest, RequestDraft } from '@library/domain/schemas/request';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useFormik, type FormikProps } from 'formik';
import { object, string, type StringSchema } from 'yup';
import { PERSONAL_KEY, queries } from '../api/queries';
import { sendRequest } from '../api/requests';
import { useMember } from './useMember';
import { useRegion } from './useRegion';

const BLANK = { isbn: '', title: '', author: '', publisher: '', year: '', note: '' };
export type RequestValues = typeof BLANK;

const ruled = (rule: FieldRule): StringSchema =>
  string().test((text = '', context) => {
    const message = rule(text);
    return !message || context.createError({ message });
  });

const yearIn = (timeZone: string | undefined): number =>
  Number(new Date().toLocaleDateString('en-US', { timeZone, year: 'numeric' }));

interface RequestForm {
  form: FormikProps<RequestValues>;
  sending: UseMutationResult<PurchaseRequest, Error, RequestDraft>;
}

/** The purchase request form. A guest who submits it signs in first, and comes back to what they typed. */
export function useRequestForm(prefill: Partial<RequestValues> = {}): RequestForm {
  const navigation = useNavigation();
  const member = useMember();
  const timeZone = useRegion()?.timeZone;
  const sending = useMutation({
    mutationFn: sendRequest,
    onSuccess: ({ memberId }) => queries.invalidateQueries({ queryKey: [PERSONAL_KEY, memberId, 'requests'] }),
  });
  const given = Object.entries(prefill).filter(([name, text]) => name in BLANK && text);
  const form = useFormik<RequestValues>({
    initialValues: { ...BLANK, ...Object.fromEntries(given) },
    validationSchema: () => {
      const rules = Object.entries({ ...REQUEST_RULES, year: yearRule(yearIn(timeZone)) });
      return object(Object.fromEntries(rules.map(([name, rule]) => [name, ruled(rule)])));
    },
    onSubmit: async ({ year, ...rest }) =>
      member ? sending.mutate({ ...rest, year: year.trim() ? Number(year) : null }) : navigation.navigate('SignIn'),
  });
  return { form, sending };
}
