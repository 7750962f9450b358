import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { DeviceApp } from './DeviceApp';
import { BrowserApp } from './browser/BrowserApp';

// Metro evaluates an import on first use (inline requires), so each platform runs only its own services. MapLibre
// Native throws in a browser, and maplibre-gl on a phone.
registerRootComponent(Platform.OS === 'web' ? BrowserApp : DeviceApp);
