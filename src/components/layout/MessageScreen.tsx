import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StateMessage } from '../StateMessage';
import { useAnnouncement } from '../useAnnouncement';
import { ScrollScreen } from './ScrollScreen';

interface MessageScreenProps extends ComponentProps<typeof StateMessage> {
  header?: ReactNode;
}

/** A whole screen for one message. Its children are the actions. */
export function MessageScreen({
  header,
  children,
  ...messageProps
}: MessageScreenProps): ReactNode {
  useAnnouncement(messageProps.title);
  return (
    <ScrollScreen
      backgroundColor="surface"
      header={header}
      actions={children}
      contentStyle={styles.content}>
      <StateMessage {...messageProps} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
