import { deviceNow } from './device';

/** Minutes east of UTC, which the server goes by where it does not know the zone's name. */
export const deviceOffset = (): number => -new Date(deviceNow()).getTimezoneOffset();
