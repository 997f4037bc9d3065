import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { emailField } from '@solar-monitor/domain/schemas/account.js';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Field } from '../components/Field';
import { Icon } from '../components/Icon';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { serverAddressField } from '../helpers/serverAddress';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useStore } from '../hooks/useStore';
import { session } from '../services/session';
import { signIn, suggestedServerUrl } from '../services/signIn';
import { signInBrowser } from '../services/signInBrowser';
import { colors, glow, radius, space } from '../theme';

const schema = object({ email: emailField, serverUrl: serverAddressField });

const defaultValues = async () => ({ email: '', serverUrl: await suggestedServerUrl() });

export function SignInScreen() {
  const notice = useStore(session, (current) => current.notice);
  const form = useSchemaForm({ schema, defaultValues, onSubmit: signIn, guard: false });
  return (
    <Screen title="Solar Monitor" onBack={null}>
      <View style={styles.form}>
        <View style={styles.mark}>
          <Icon name="solar-power-variant" size={36} color={colors.onAccent} />
        </View>
        <View style={styles.words}>
          <Text variant="title" role="heading" aria-level={2}>
            Know the moment a battery runs flat or hot
          </Text>
          <Text color={colors.muted}>Sign in with a one-time code. There is no password.</Text>
        </View>
        <Banner tone="warning" message={form.error ? null : notice} />
        {signInBrowser.fixedServerUrl ? null : (
          <Field
            control={form.control}
            name="serverUrl"
            label="Server address"
            kind="url"
            placeholder="solar.example.com"
            hint="Where your Solar Monitor server runs."
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('email')}
          />
        )}
        <Field
          control={form.control}
          name="email"
          label="E-mail"
          kind="email"
          placeholder="name@example.com"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <Banner tone="critical" message={form.error} />
        <Button label="Sign in" busy={form.saving} onPress={form.submit} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xl,
  },
  mark: {
    alignSelf: 'flex-start',
    padding: 14,
    borderRadius: radius.lg,
    backgroundColor: colors.accent,
    ...glow(colors.accent),
  },
  words: { gap: space.sm, marginVertical: space.sm },
});
