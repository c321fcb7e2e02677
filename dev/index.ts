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
    const metroHost = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
    return createDeviceServices(`http://${metroHost}:${API_PORT}`);
  }
  // The exported preview is served by the API itself.
  const apiUrl = __DEV__ ? `http://${location.hostname}:${API_PORT}` : location.origin;
  return { ...createDeviceServices(apiUrl), ...browserStandIns };
}

const services = createDevServices();

registerRootComponent(() => createElement(App, { services }));
