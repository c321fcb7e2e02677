import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';
import { parseReleaseApiUrl } from '@/services/releaseApiUrl';

const services = createDeviceServices(parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { services }));
