import { Image, StyleSheet, View } from 'react-native';

import { whenText } from '../../helpers/formatTime';
import { useStoredFile } from '../../hooks/useStoredFile';
import { screenshotFile } from '../../services/files';
import { colors, radius, space, tones } from '../../theme';
import { Loaded } from '../States';
import { Text } from '../Text';
import { Estimate } from './Estimate';

function Screenshot({ message }) {
  return (
    <View style={styles.screenshot}>
      <Loaded resource={useStoredFile(screenshotFile(message))}>
        {(uri) => (
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel="Attached screenshot"
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </Loaded>
    </View>
  );
}

function CalculatorResult({ inputs, result }) {
  const { consumptionKwh, pvKwp, sunHours, batteryKwh, tariffPerKwh } = inputs;
  return (
    <View style={styles.attachment}>
      <Text variant="label">Calculator result</Text>
      <Estimate result={result} variant="heading" />
      <Text variant="caption">
        {`${consumptionKwh} kWh a day · ${pvKwp} kWp · ${sunHours} sun hours · ${batteryKwh} kWh battery · ${tariffPerKwh} per kWh`}
      </Text>
    </View>
  );
}

export function Message({ message }) {
  const { from, body, attachment, sentAt } = message;
  const isOwn = from === 'user';
  return (
    <View style={[styles.bubble, isOwn && styles.own, attachment && styles.full]}>
      <Text variant="caption">{`${isOwn ? 'You' : 'Support'} · ${whenText(sentAt)}`}</Text>
      <Text selectable>{body}</Text>
      {attachment?.type === 'calculator' && <CalculatorResult {...attachment} />}
      {attachment?.type === 'screenshot' && <Screenshot message={message} />}
    </View>
  );
}

const inset = { marginTop: space.xs, borderRadius: radius.md, backgroundColor: colors.well };

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  own: { alignSelf: 'flex-end', backgroundColor: tones.accent.wash },
  full: { width: '92%' },
  attachment: { ...inset, gap: space.sm, padding: space.md },
  screenshot: { ...inset, minHeight: 240, overflow: 'hidden' },
});
