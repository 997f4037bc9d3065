import { useState } from 'react';
import { setStringAsync } from 'expo-clipboard';
import { Platform, StyleSheet, View } from 'react-native';
import { isLoopback } from '../../helpers/serverAddress';
import { useStore } from '../../hooks/useStore';
import { session } from '../../services/session';
import { colors, radius, space } from '../../theme';
import { Button } from '../Button';
import { Segmented } from '../Segmented';
import { Text } from '../Text';

const SOURCES = [
  { value: 'victron --broker mqtt://venus.local', label: 'Victron GX' },
  { value: 'simulate', label: 'Simulator' },
];

function Copyable({ name, text, copiedText, onCopied }) {
  const copied = copiedText === text;
  return (
    <View style={styles.box}>
      <Text selectable style={styles.code}>
        {text}
      </Text>
      <Button
        compact
        variant="quiet"
        icon={copied ? 'check' : 'content-copy'}
        label={copied ? 'Copied' : `Copy ${name}`}
        onPress={async () => (await setStringAsync(text)) && onCopied(text)}
        style={styles.copy}
      />
    </View>
  );
}

/** A new gateway key, and the command that connects a gateway with it. */
export function GatewayKey({ gatewayKey, onCopied }) {
  const serverUrl = useStore(session, (current) => current.serverUrl);
  const [source, setSource] = useState(SOURCES[0].value);
  const [copiedText, setCopiedText] = useState(null);
  const isLocalOnly = isLoopback(serverUrl);
  const copying = {
    copiedText,
    onCopied(text) {
      setCopiedText(text);
      onCopied?.();
    },
  };
  return (
    <View style={styles.parts}>
      <Text variant="label" color={colors.muted}>
        Gateway key
      </Text>
      <Copyable name="key" text={gatewayKey} {...copying} />
      <Text variant="label" color={colors.muted} style={styles.nextPart}>
        {isLocalOnly ? 'Run this on the server’s computer' : 'Run this on a computer at the site'}
      </Text>
      <Segmented label="Source of readings" options={SOURCES} value={source} onChange={setSource} />
      <Copyable
        name="command"
        text={`GATEWAY_KEY=${gatewayKey} solar-monitor gateway ${source} --server ${serverUrl}`}
        {...copying}
      />
      <Text variant="caption" color={colors.muted}>
        In a clone of the project, type node bin/solar-monitor.js for solar-monitor.
      </Text>
      {isLocalOnly && (
        <Text variant="caption" color={colors.muted}>
          To run it elsewhere, start the server with HOST=0.0.0.0 and put its network address in the
          command.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.sm },
  nextPart: { marginTop: space.sm },
  box: { borderRadius: radius.md, backgroundColor: colors.well },
  code: {
    paddingHorizontal: space.md,
    paddingTop: space.md,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 13,
  },
  copy: { alignSelf: 'flex-end' },
});
