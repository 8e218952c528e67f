import type { ReactNode } from 'react';
import { AppRegistry, experimental_LayoutConformance as LayoutConformance } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../App';
import type { Services } from '../services/Services';

export function registerApp(services: Services): void {
  function Root(): ReactNode {
    // Yoga's default mode lets a `flexGrow` child, which every ScrollView is, stretch a
    // content-sized parent such as a dialog to all available space. Strict mode follows CSS.
    return (
      <LayoutConformance mode="strict">
        <App services={services} />
      </LayoutConformance>
    );
  }
  AppRegistry.registerComponent(appName, () => Root);
}
