export const DEVICE_ERROR_MESSAGES = {};
