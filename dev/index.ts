import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/Services';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { browserStandIns } from './browser/standIns';

const API_PORT = 8000;

function createDevServices(): Services {
  if (Platform.OS !== 'web') {
    // Expo Go knows Metro's address. A debug build does not, and uses the one that start.mts found.
    const hostUri = Constants.expoConfig?.hostUri ?? String(process.env.EXPO_PUBLIC_DEV_HOST);
    return createDeviceServices(`http://${new URL(`http://${hostUri}`).hostname}:${API_PORT}`);
  }
  // The exported preview is served by the API itself.
  const apiUrl = __DEV__ ? `http://${location.hostname}:${API_PORT}` : location.origin;
  return { ...createDeviceServices(apiUrl), ...browserStandIns };
}

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
