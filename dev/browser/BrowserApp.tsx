import { AppRoot } from '@/AppRoot';
import { PhoneFrame } from './PhoneFrame';
import { applyPhoneStyles } from './applyPhoneStyles';
import { createBrowserServices } from './createBrowserServices';

const MIN_FRAMED_WIDTH = 600;

const services = createBrowserServices();
const needsFrame = window.self === window.top && window.innerWidth >= MIN_FRAMED_WIDTH;
if (!needsFrame) applyPhoneStyles();

export function BrowserApp() {
  return needsFrame ? <PhoneFrame /> : <AppRoot services={services} />;
}
