import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTitleKey } from '../domain/searchText';
import { radius } from '../styles/metrics';
import { AVATAR_BACKGROUNDS } from '../styles/themes';
import { AppText } from './AppText';

/** The initial of `title`, on a colour that every spelling of it shares. */
export function Avatar({ title }: { title: string }): ReactNode {
  const characters = Array.from(createTitleKey(title));
  const hash = characters.reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const backgroundColor = AVATAR_BACKGROUNDS[hash % AVATAR_BACKGROUNDS.length];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <AppText weight="bold" color="onFill" allowFontScaling={false}>
        {characters[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
