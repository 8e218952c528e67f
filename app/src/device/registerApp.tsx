import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../App';
import type { Services } from '../services/Services';

export function registerApp(services: Services): void {
  function Root(): ReactNode {
    return <App services={services} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
}
