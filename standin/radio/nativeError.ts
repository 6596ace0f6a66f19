/** ble-plx's native side rejects with its error's fields as JSON. */
export const nativeError = (errorCode: number, details: object = {}): Error =>
  new Error(
    JSON.stringify({
      errorCode,
      attErrorCode: null,
      iosErrorCode: null,
      androidErrorCode: null,
      ...details,
    }),
  );
