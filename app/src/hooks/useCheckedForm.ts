import { problemOf } from '@exams/core';
import { useEffect, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type ResolverResult,
} from 'react-hook-form';
import type * as z from 'zod';

import { wordError, wordProblem } from '../lib/errorWording';
import { Refusal } from '../lib/http';
import { keepFormDraft, readFormDraft } from '../stores/formDrafts';

interface Options<Values, Output> {
  /** The schema that the server checks with. */
  schema: z.ZodType<Output>;
  initial: Values;
  /** Keeps unsent text on the device under this name. */
  draftName?: string;
  send: (output: Output) => Promise<unknown>;
}

function check<Values extends FieldValues, Output>(
  schema: z.ZodType<Output>,
  values: Values,
): ResolverResult<Values, Output> {
  const result = schema.safeParse(values);
  if (result.success) return { values: result.data, errors: {} };
  const errors = result.error.issues.map((issue) => [
    issue.path[0],
    { type: issue.code, message: wordProblem(problemOf(issue)) },
  ]);
  return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
}

/** A form that sends once however often it is tapped, and keeps its text if sending fails. */
export function useCheckedForm<Values extends FieldValues, Output>(
  options: Options<Values, Output>,
) {
  const { schema, initial, draftName, send } = options;
  const form = useForm<Values, unknown, Output>({
    defaultValues: {
      ...initial,
      ...(draftName && readFormDraft(draftName)),
    } as DefaultValues<Values>,
    resolver: (values) => check(schema, values),
  });
  const { subscribe, formState } = form;
  const sending = useRef(false);

  useEffect(() => {
    if (!draftName) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => keepFormDraft(draftName, values),
    });
  }, [draftName, subscribe]);

  function discard(): void {
    form.reset(initial);
    if (draftName) keepFormDraft(draftName, undefined);
  }

  async function sendChecked(output: Output): Promise<void> {
    try {
      await send(output);
      if (draftName) discard();
    } catch (error) {
      const field = error instanceof Refusal ? error.reason.field : undefined;
      const place = field && field in initial ? (field as Path<Values>) : 'root';
      form.setError(place, { message: wordError(error) });
    }
  }

  function submit(): void {
    if (sending.current) return;
    sending.current = true;
    void form
      .handleSubmit(sendChecked)()
      .finally(() => (sending.current = false));
  }

  return {
    ...form,
    submit,
    discard,
    busy: formState.isSubmitting,
    failure: formState.errors.root?.message,
  };
}
