import type { AlertDependencies, AlertDriver } from './rest-alert';

/** Implemented by alert-driver.android.ts and alert-driver.ios.ts. */
export function createAlertDriver(dependencies: AlertDependencies): AlertDriver;
