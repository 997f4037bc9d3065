import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';

import { DISCARD_QUESTION } from '../hooks/useLeaveGuard';
import { colors, radius, space } from '../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Text } from './Text';

function Sheet({
  title,
  message,
  children,
  error,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  busy,
  confirmDisabled,
  onConfirm,
  onCancel,
}) {
  return (
    <View style={styles.sheet}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? <Text color={colors.muted}>{message}</Text> : null}
        {children}
        <Banner tone="critical" message={error} />
        <View style={styles.buttons}>
          <Button label={cancelLabel} variant="quiet" onPress={onCancel} style={styles.button} />
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            busy={busy}
            disabled={confirmDisabled}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </View>
  );
}

/**
 * Asks before something happens. Children, such as a Field, go under the `message`, and `error` is
 * the text of a failed attempt. While `unsaved`, it asks again before it closes.
 */
export function Dialog({ visible, unsaved, onCancel, ...content }) {
  // Left to itself, the backdrop keeps its size when a window is resized.
  const { width, height } = useWindowDimensions();
  const [leaving, setLeaving] = useState(false);
  function discard() {
    setLeaving(false);
    onCancel();
  }
  // The second question takes the first one's place, because iOS shows one modal at a time.
  const shown = leaving
    ? { ...DISCARD_QUESTION, danger: true, onConfirm: discard, onCancel: () => setLeaving(false) }
    : { ...content, onCancel: unsaved && !content.busy ? () => setLeaving(true) : onCancel };
  return (
    <Modal
      isVisible={Boolean(visible)}
      aria-label={shown.title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={150}
      animationOutTiming={150}
      backdropTransitionOutTiming={1}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height}
      avoidKeyboard
      onBackButtonPress={shown.onCancel}
      onBackdropPress={shown.onCancel}
    >
      <Sheet {...shown} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm, marginTop: space.xs },
  button: { flexGrow: 1 },
});
