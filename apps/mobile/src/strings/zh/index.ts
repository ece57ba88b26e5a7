export { common } from './common';
export { membership } from './membership';
export { onboarding } from './onboarding';
export { live } from './live';
export { settings } from './settings';
