import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App.js';
import { deleteSavedPdfs } from './src/device/pdfFiles.js';
import { watchPhone } from './src/device/watchPhone.js';
import { createHttpBackend } from './src/services/httpBackend.js';
import { openTill } from './src/services/till.js';

async function loadTill() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl)
    throw new Error('This app was built without EXPO_PUBLIC_API_URL, its server’s address');
  return openTill({
    connect: createHttpBackend(apiUrl),
    storage: AsyncStorage,
    deviceNow: () => Date.now(),
    newId: randomUUID,
    clearFiles: deleteSavedPdfs,
  });
}

preventAutoHideAsync();
registerRootComponent(() => <App loadTill={loadTill} watchPhone={watchPhone} />);
