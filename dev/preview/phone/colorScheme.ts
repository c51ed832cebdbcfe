import { Appearance } from 'react-native';

/** react-native-web lacks this method, which only affects native views. */
export function stubSetColorScheme(): void {
  Appearance.setColorScheme = () => {};
}
