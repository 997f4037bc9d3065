import { useRef } from 'react';
import { yupResolver } from '@hookform/resolvers/yup';
import { get, useForm } from 'react-hook-form';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * react-hook-form's `useForm` over a yup schema, plus:
 * - `submit()`, which validates and awaits `onSubmit(castValues)`. A 422's messages go beside their
 *   fields and any other failure into `error`; what was typed stays. `saving` is true meanwhile.
 * - `field(name)`, which gives an input its `value`, `onChange(value)` and `error`.
 * - a question before leaving the screen with unsaved changes, unless `guard` is false.
 * Other options, such as `defaultValues`, `values` and `context`, go to `useForm`.
 */
export function useSchemaForm({ schema, onSubmit, guard = true, ...options }) {
  const form = useForm({ resolver: yupResolver(schema), ...options });
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const submitting = useRef(false);
  useLeaveGuard(guard && isDirty, { mayLeave: () => submitting.current });

  function showFailure({ message, fields = {} }) {
    const inline = Object.keys(fields).filter((name) => form.getValues(name) !== undefined);
    inline.forEach((name) => form.setError(name, { message: fields[name] }));
    if (inline.length === 0) form.setError('root', { message });
  }

  async function save(values) {
    if (submitting.current) return;
    submitting.current = true;
    try {
      await onSubmit(values);
      form.reset(form.getValues());
    } catch (failure) {
      showFailure(failure);
    } finally {
      submitting.current = false;
    }
  }

  return {
    ...form,
    submit: () => form.handleSubmit(save)(),
    saving: isSubmitting,
    error: errors.root?.message,
    field: (name) => ({
      value: form.watch(name),
      error: get(errors, name)?.message,
      onChange(value) {
        form.setValue(name, value, { shouldDirty: true });
        // One field's change can mend or break another's, so all are checked again.
        if (isSubmitted) form.trigger();
      },
    }),
  };
}
