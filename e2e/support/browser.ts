import { chromiumPath } from '../../scripts/programs.mjs';

export const CHROMIUM_OPTIONS = {
  executablePath: chromiumPath(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB' };
export const DESKTOP = { viewport: { width: 1280, height: 860 }, hasTouch: false };
