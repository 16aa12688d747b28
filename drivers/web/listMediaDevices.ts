/** Chromium repeats the default devices under an alias, and hides every id until it has the microphone permission. */
const PLACEHOLDER_IDS = ['default', 'communications', ''];

export async function listMediaDevices(
  kind: MediaDeviceKind,
): Promise<MediaDeviceInfo[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(
    device =>
      device.kind === kind && !PLACEHOLDER_IDS.includes(device.deviceId),
  );
}
