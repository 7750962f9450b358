import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { startCrashReports } from '@/lib/crashReports/crashReports';
import { unavailableEntitlements } from '@/lib/services/unavailableEntitlements';
import { AppRoot } from './AppRoot';
import { createDeviceServices } from './createDeviceServices';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the base URL of the API when the app is built');

const services = createDeviceServices({ apiBaseUrl, entitlements: unavailableEntitlements });

registerRootComponent(() => createElement(AppRoot, { services }));
