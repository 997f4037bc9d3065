import { ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';

import { colors, radius, space } from '../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { Text } from './Text';

/**
 * Asks before something happens. Children, such as a Field, go under the message, and `error` is
 * the text of a failed attempt. Without `onConfirm` it has only the cancel button.
 */
export function Dialog({
  visible,
  title,
  message,
  children,
  error,
  confirmLabel = 'OK',
  cancelLabel = 'Cancel',
  danger,
  busy,
  confirmDisabled,
  onConfirm,
  onCancel,
}) {
  return (
    <Modal
      isVisible={Boolean(visible)}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={150}
      animationOutTiming={150}
      backdropTransitionOutTiming={1}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      avoidKeyboard
      onBackButtonPress={onCancel}
      onBackdropPress={onCancel}
    >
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
            {onConfirm ? (
              <Button
                label={confirmLabel}
                variant={danger ? 'danger' : 'primary'}
                busy={busy}
                disabled={confirmDisabled}
                onPress={onConfirm}
                style={styles.button}
              />
            ) : null}
          </View>
        </ScrollView>
      </View>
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
