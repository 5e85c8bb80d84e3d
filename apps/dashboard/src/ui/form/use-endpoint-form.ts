import { type BodyOf, check, type Endpoint, type FieldErrors, nothing } from '@food-basket/api';
import { type AllEndpoints, allEndpoints } from '@food-basket/api/staff';
import { useForm } from '@mantine/form';
import { type SyntheticEvent, useState } from 'react';
import { flushSync } from 'react-dom';
import type { Answer, Name, Request } from '../../data/client.ts';
import { isRefusal, messageOf } from '../../data/errors.ts';
import { useWrite, type WriteOptions } from '../../data/use-write.ts';
import { fieldMessage } from './field-message.ts';

interface Options<N extends Name, Values> extends WriteOptions<N> {
  /** Named as in the request's body, so that each error finds its field. */
  initial: Values;
  params?: Record<string, string>;
  /** Where the body is not simply the values. */
  toBody?: (values: Values) => BodyOf<AllEndpoints[N]>;
  /** Asked once the values are valid, before anything is sent. */
  confirm?: (values: Values) => Promise<boolean>;
  /** Rewords the fields of a refusal, for instance after reading what someone else changed. */
  explain?: (fields: FieldErrors) => Promise<FieldErrors>;
  onSaved?: (answer: Answer<N>) => unknown;
}

/** What `Form`, `Fields` and `FormDialog` need of a form. */
export interface Submittable {
  submit: (event: SyntheticEvent<HTMLFormElement>) => void;
  pending: boolean;
  /** What is wrong, where no field shows it. */
  problem: string | null;
  isDirty: () => boolean;
}

/** A Mantine form that is checked by its endpoint's own schema, and keeps its values if refused. */
export function useEndpointForm<N extends Name, Values extends object>(
  name: N,
  options: Options<N, Values>,
) {
  const write = useWrite(name, options);
  const [problem, setProblem] = useState<string | null>(null);
  const shownFields = new Set<string>();
  const form = useForm<Values>({
    initialValues: options.initial,
    enhanceGetInputProps: ({ field }) => void shownFields.add(String(field)),
  });

  function showErrors(fields: FieldErrors, element: HTMLFormElement) {
    const errors = Object.entries(fields);
    const homeless = errors.filter(([path]) => !shownFields.has(path));
    flushSync(() => {
      form.setErrors(
        Object.fromEntries(errors.map(([path, text]) => [path, fieldMessage(path, text)])),
      );
      setProblem(homeless.map(([, text]) => messageOf(text)).join(' ') || null);
    });
    element.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  }

  async function submit(event: SyntheticEvent<HTMLFormElement>) {
    event.preventDefault();
    // A dialog's form may lie inside another form in React's tree.
    event.stopPropagation();
    if (write.pending) return;
    const element = event.currentTarget;
    if (element.querySelector('[data-uploading]'))
      return setProblem('The photo is still uploading. Save once it shows.');
    const values = form.getValues();
    const endpoint: Endpoint = allEndpoints[name];
    const checked = check(endpoint.body ?? nothing, options.toBody?.(values) ?? values);
    showErrors(checked.fields ?? {}, element);
    if (checked.fields) return;
    try {
      if (options.confirm && !(await options.confirm(values))) return;
      const request: unknown = { params: options.params, body: checked.value };
      const answer = await write.send(request as Request<N>);
      form.resetDirty(values);
      await options.onSaved?.(answer);
    } catch (error) {
      const fields = isRefusal(error) && error.details.fields;
      if (!fields) return setProblem(messageOf(error));
      showErrors((await options.explain?.(fields).catch(() => null)) ?? fields, element);
    }
  }

  return { ...form, submit, pending: write.pending, problem };
}
