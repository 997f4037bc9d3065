import { documentSchema, MAX_TITLE_LENGTH } from '@solar-monitor/domain/schemas/document.js';

import { uploadForm } from '../../api/transfers';
import { CATEGORY_LABELS } from '../../helpers/documentText';
import { optionsOf } from '../../helpers/options';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Dialog } from '../Dialog';
import { Field } from '../Field';
import { Select } from '../Select';

const CATEGORIES = optionsOf(CATEGORY_LABELS);

const titleFrom = (fileName) => fileName.replace(/\.\w+$/, '').slice(0, MAX_TITLE_LENGTH);

/** Names and uploads the `file` that the user picked. */
export function UploadDialog({ file, siteId, onClose }) {
  const upload = useAction(
    (details) => uploadForm('/documents', { ...details, siteId, file: file.part }),
    { refreshes: ['/documents'] },
  );
  const form = useSchemaForm({
    schema: documentSchema,
    defaultValues: { title: titleFrom(file.name), category: 'contract' },
    async onSubmit(details) {
      await upload.mutateAsync(details);
      onClose();
    },
  });

  return (
    <Dialog
      visible
      title="Add document"
      message={file.name}
      unsaved={form.formState.isDirty}
      error={form.error}
      confirmLabel="Upload"
      busy={form.saving}
      confirmDisabled={upload.disabled}
      onConfirm={form.submit}
      onCancel={() => form.saving || onClose()}
    >
      <Field control={form.control} name="title" label="Title" />
      <Select control={form.control} name="category" label="Category" options={CATEGORIES} />
    </Dialog>
  );
}
