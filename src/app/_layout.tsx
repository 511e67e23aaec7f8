export { RenderErrorScreen as ErrorBoundary } from '../screens/root/render-error-screen';
export { RootLayout as default } from '../screens/root/root-layout';

// Home stays under any deep-linked screen, so Back always has a target.
export const unstable_settings = { anchor: 'index' };
