import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceAudioFiles } from './audioFiles';
import { deviceAudioRecorder } from './audioRecorder';
import { deviceAuthBrowser } from './authBrowser';
import { deviceCipher } from './cipher';
import { deviceDateTimePicker } from './dateTimePicker';
import { systemDeviceLock } from './deviceLock';
import { deviceFilePicker } from './filePicker';
import { createDeviceNetwork } from './network';
import { deviceScreenPrivacy } from './screenPrivacy';
import type { Services } from './Services';
import { deviceSharing } from './sharing';
import { deviceSecureStorage } from './storage';
import { deviceSystemAppearance } from './systemAppearance';

export function createDeviceServices(apiUrl: string): Services {
  return {
    audioFiles: deviceAudioFiles,
    audioRecorder: deviceAudioRecorder,
    authBrowser: deviceAuthBrowser,
    cipher: deviceCipher,
    dateTimePicker: deviceDateTimePicker,
    deviceLock: systemDeviceLock,
    filePicker: deviceFilePicker,
    keyValueStorage: AsyncStorage,
    network: createDeviceNetwork(apiUrl),
    screenPrivacy: deviceScreenPrivacy,
    secureStorage: deviceSecureStorage,
    sharing: deviceSharing,
    systemAppearance: deviceSystemAppearance,
  };
}
