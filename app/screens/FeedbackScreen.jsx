import { calculatorSchema } from '@solar-monitor/domain/schemas/calculator.js';
import { MINUTE_MS } from '@solar-monitor/domain/timing.js';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { Composer } from '../components/feedback/Composer';
import { Message } from '../components/feedback/Message';
import { pageStyle, Screen } from '../components/Screen';
import { EmptyState, Loaded } from '../components/States';
import { useResource } from '../hooks/useResource';
import { space } from '../theme';

// Support replies from the command line, which the live socket does not hear of.
const POLLING = { refetchInterval: MINUTE_MS, staleTime: 0 };

const EMPTY = (
  <EmptyState
    icon="message-text-outline"
    title="No messages yet"
    message="Write to the people who run this server. Their replies appear here."
  />
);

/** The calculator opens this screen with its inputs as the route's parameters. */
export function FeedbackScreen({ route, navigation }) {
  const thread = useResource('/feedback', null, POLLING);
  const scroller = useRef(null);
  const { params = {} } = route;
  const calculatorInputs = calculatorSchema.isValidSync(params)
    ? calculatorSchema.cast(params, { stripUnknown: true })
    : null;

  return (
    <Screen
      title="Feedback"
      banner={<ConnectionBanner />}
      scroll={false}
      footer={
        <Composer calculatorInputs={calculatorInputs} onSent={() => navigation.replaceParams({})} />
      }
    >
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scroller.current.scrollToEnd({ animated: false })}
        contentContainerStyle={[pageStyle(), styles.thread]}
      >
        <Loaded resource={thread} empty={EMPTY}>
          {(messages) => messages.map((message) => <Message key={message.id} message={message} />)}
        </Loaded>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, gap: space.md, paddingBottom: space.md },
});
