import { AppRoot } from '@/AppRoot';
import { createBrowserServices } from './createBrowserServices';
import { PhoneFrame } from './PhoneFrame';
import { applyPhoneStyles } from './applyPhoneStyles';

const MIN_FRAMED_WIDTH = 600;

const services = createBrowserServices();
const needsFrame = window.self === window.top && window.innerWidth >= MIN_FRAMED_WIDTH;
if (!needsFrame) applyPhoneStyles();

export function BrowserApp() {
  return needsFrame ? <PhoneFrame /> : <AppRoot services={services} />;
}
