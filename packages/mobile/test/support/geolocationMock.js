// The geolocation library, with a receiver that a test can move or break.
const watches = new Map();
let lastWatch = 0;

export function moveTo({ lat, lon }) {
  for (const { onFix } of watches.values())
    onFix({ coords: { latitude: lat, longitude: lon } });
}

/** 1 is a refusal, 2 no signal and 3 a timeout. */
export function failWith(code) {
  for (const { onError } of watches.values()) onError({ code });
}

let isFirstRequest = true;

export default {
  setRNConfiguration: jest.fn(),
  // As on iOS, a later request is answered only when the permission changes.
  requestAuthorization: jest.fn(onGranted => {
    if (isFirstRequest) queueMicrotask(onGranted);
    isFirstRequest = false;
  }),
  watchPosition(onFix, onError) {
    watches.set(++lastWatch, { onFix, onError });
    return lastWatch;
  },
  clearWatch: watch => watches.delete(watch),
};
