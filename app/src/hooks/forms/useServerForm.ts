import { yupResolver } from '@hookform/resolvers/yup';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

import { ApiFailure, describeError } from '@/services/api';

/**
 * A form that is sent straight to the server. A refusal goes beside the field that it names, or
 * else into `failure`; what was typed stays either way.
 */
export function useServerForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: DefaultValues<InferType<Schema>>,
  send: (values: InferType<Schema>) => Promise<unknown>
) {
  type Values = InferType<Schema> & FieldValues;
  const resolver: Resolver<Values> = yupResolver(schema);
  const form = useForm<Values>({ resolver, defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;

  const showFailure = (error: unknown) => {
    const named = Object.entries((error instanceof ApiFailure && error.fields) || {});
    const own = named.filter(([field]) => get(defaultValues, field) !== undefined);
    for (const [field, message] of own) {
      form.setError(field as Path<Values>, { type: 'worded', message });
    }
    if (own.length === 0) form.setError('root', { message: describeError(error) });
  };

  const sendOnce = form.handleSubmit(values => {
    // The schema trims `values`, against which the fields would still count as changed.
    const typed = form.getValues();
    return send(values).then(() => form.reset(typed, { keepValues: true }), showFailure);
  });
  return {
    control: form.control,
    /** Safe to call from the keyboard's return key, which no busy button guards. */
    submit: () => {
      if (!isSubmitting) void sendOnce();
    },
    busy: isSubmitting,
    unsaved: isDirty && !isSubmitting,
    failure: errors.root?.message,
  };
}
