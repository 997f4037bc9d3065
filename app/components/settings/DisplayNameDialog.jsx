import { profileSchema } from '@solar-monitor/domain/schemas/account.js';

import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Dialog } from '../Dialog';
import { Field } from '../Field';

export function DisplayNameDialog({ displayName, onClose }) {
  const rename = useAction((changes) => api.patch('/me', changes), { refreshes: ['/me'] });
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { displayName },
    onSubmit: (changes) => rename.mutateAsync(changes).then(onClose),
  });
  return (
    <Dialog
      visible
      title="Change your name"
      unsaved={form.formState.isDirty}
      error={form.error}
      confirmLabel="Save"
      busy={form.saving}
      confirmDisabled={rename.disabled}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <Field
        control={form.control}
        name="displayName"
        label="Display name"
        hint="Other members see it on the alerts that you acknowledge."
        autoComplete="name"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}
