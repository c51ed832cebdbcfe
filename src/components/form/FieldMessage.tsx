import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useAnnouncement } from '../useAnnouncement';

interface FieldMessageProps {
  message: string;
  tone?: 'error' | 'warning';
}

export function FieldMessage({
  message,
  tone = 'error',
}: FieldMessageProps): ReactNode {
  const isError = tone === 'error';
  const color = isError ? 'dangerText' : 'warningText';
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon
        name={isError ? 'circle-exclamation' : 'triangle-exclamation'}
        size={14}
        color={color}
      />
      <AppText role="alert" variant="label" color={color} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
