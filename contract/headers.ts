export const IDEMPOTENCY_HEADER = 'idempotency-key';

/** On every answer, in epoch milliseconds: countdowns run on the server's clock. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** On every call from the app. */
export const DEVICE_ID_HEADER = 'x-device-id';
export const DEVICE_KIND_HEADER = 'x-device-kind';

export const DEVICE_KINDS = ['phone', 'tablet'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];
