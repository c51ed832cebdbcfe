import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fontFamily } from '../../styles/typography';

/**
 * Returns the `components` of an insight's `Trans`. `entryTitle` is the
 * owner's text, so it is passed as an element and is never parsed.
 */
export function createSentenceElements(
  entryTitle?: string,
): Record<'strong' | 'entryTitle', ReactElement> {
  return {
    strong: <Text style={styles.strong} />,
    entryTitle: <Text style={styles.strong}>{entryTitle}</Text>,
  };
}

const styles = StyleSheet.create({
  strong: { fontFamily: fontFamily.bold },
});
