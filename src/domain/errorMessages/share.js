export const SHARE_ERROR_MESSAGES = {};
