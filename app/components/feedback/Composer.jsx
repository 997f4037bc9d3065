import { feedbackSchema } from '@solar-monitor/domain/schemas/feedback.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { api } from '../../api/client';
import { uploadForm } from '../../api/transfers';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { pickScreenshot } from '../../services/pickers';
import { space } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Field } from '../Field';

const CALCULATOR_MESSAGE = 'Here is my estimate from the energy calculator.';

function post(body, attached) {
  if (attached?.part) return uploadForm('/feedback', { body, screenshot: attached.part });
  const attachment = attached && { type: 'calculator', inputs: attached.inputs };
  return api.post('/feedback', { body, attachment });
}

/** The message box. With `calculatorInputs` it starts with that result attached. */
export function Composer({ calculatorInputs, onSent }) {
  const [attached, setAttached] = useState(
    calculatorInputs ? { name: 'Calculator result', inputs: calculatorInputs } : null,
  );
  const pick = useAction(pickScreenshot, { onSuccess: setAttached });
  const send = useAction((body) => post(body, attached), { refreshes: ['/feedback'] });
  const form = useSchemaForm({
    schema: feedbackSchema,
    defaultValues: { body: calculatorInputs ? CALCULATOR_MESSAGE : '' },
    async onSubmit({ body }) {
      pick.reset();
      await send.mutateAsync(body);
      form.setValue('body', '');
      setAttached(null);
      onSent();
    },
  });

  return (
    <View style={styles.composer}>
      <Banner tone="critical" message={pick.error?.message ?? form.error} />
      <Banner
        icon="paperclip"
        message={attached?.name}
        action={{ label: 'Remove', disabled: form.saving, onPress: () => setAttached(null) }}
      />
      <Field
        control={form.control}
        name="body"
        label="Message"
        multiline
        disabled={form.saving}
        inputStyle={styles.message}
      />
      <View style={styles.buttons}>
        <Button
          label="Screenshot"
          aria-label="Attach a screenshot"
          icon="image-plus"
          variant="quiet"
          disabled={Boolean(attached) || send.disabled}
          onPress={pick.mutate}
        />
        <Button
          label="Send"
          icon="send"
          busy={form.saving}
          disabled={send.disabled}
          onPress={form.submit}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.sm },
  message: { minHeight: 64, maxHeight: 140 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  send: { flexGrow: 1 },
});
