import { memberSchema } from '@solar-monitor/domain/schemas/site.js';
import { useState } from 'react';

import { api } from '../../api/client';
import { optionsOf } from '../../helpers/options';
import { ROLE_LABELS, ROLE_POWERS } from '../../helpers/roleText';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Field } from '../Field';
import { Select } from '../Select';

const ROLES = optionsOf(ROLE_LABELS);

/** Adds a member or, given a `member`, changes their role or removes them. */
export function MemberDialog({ siteId, member, onClose }) {
  const [removing, setRemoving] = useState(false);
  const listPath = `/sites/${siteId}/members`;
  const memberPath = `${listPath}/${member?.userId}`;
  const options = { refreshes: [listPath, '/sites'], onSuccess: onClose };
  const save = useAction(
    ({ email, role }) =>
      member ? api.patch(memberPath, { role }) : api.post(listPath, { email, role }),
    options,
  );
  const remove = useAction(() => api.delete(memberPath), options);
  const form = useSchemaForm({
    schema: memberSchema,
    defaultValues: { email: member?.email ?? '', role: member?.role ?? 'viewer' },
    onSubmit: save.mutateAsync,
  });
  const role = form.watch('role');

  // One dialog that changes its question, because iOS cannot swap one modal for another.
  if (removing) {
    return (
      <Dialog
        visible
        danger
        title="Remove this member?"
        message={`${member.email} loses access to the site and gets no more of its alerts.`}
        error={remove.error?.message}
        confirmLabel="Remove"
        busy={remove.isPending}
        confirmDisabled={remove.disabled}
        onConfirm={remove.mutate}
        onCancel={() => setRemoving(false)}
      />
    );
  }
  return (
    <Dialog
      visible
      title={member ? 'Change role' : 'Add member'}
      message={member?.email ?? 'They get no invitation. Tell them to sign in with this address.'}
      unsaved={form.formState.isDirty}
      error={form.error}
      confirmLabel={member ? 'Save' : 'Add'}
      busy={form.saving}
      confirmDisabled={save.disabled}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      {!member && (
        <Field
          control={form.control}
          name="email"
          label="E-mail"
          kind="email"
          autoFocus
          onSubmitEditing={form.submit}
        />
      )}
      <Select
        control={form.control}
        name="role"
        label="Role"
        options={ROLES}
        hint={ROLE_POWERS[role]}
      />
      {member && (
        <Button
          label="Remove from site"
          variant="danger"
          disabled={save.disabled}
          onPress={() => setRemoving(true)}
        />
      )}
    </Dialog>
  );
}
