import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../App';
import type { Services } from '../services/Services';

export function registerApp(services: Services): void {
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} />
  ));
}
