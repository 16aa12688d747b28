import type { PageMessage, ServerMessage } from './bridgeMessages';

/**
 * Runs in the page. Replaces `navigator.requestMIDIAccess` with the subset of Web MIDI that the
 * app uses, forwarded to the `MidiBridge` at `bridgeUrl`. Playwright serialises this function,
 * so it cannot reference module scope.
 */
export function installWebMidi(bridgeUrl: string) {
  const access = {
    inputs: new Map(),
    outputs: new Map(),
    onstatechange: null as (() => void) | null,
  };
  let socket: WebSocket;
  const sendMessage = (message: PageMessage) =>
    socket.send(JSON.stringify(message));

  function addPorts(deviceId: string, name: string) {
    access.inputs.set(deviceId, {
      id: `${deviceId} input`,
      name,
      state: 'connected',
      open: async () => sendMessage({ type: 'open', deviceId }),
      close: async () => sendMessage({ type: 'close', deviceId }),
    });
    access.outputs.set(deviceId, {
      id: `${deviceId} output`,
      name,
      state: 'connected',
      open: async () => {},
      close: async () => {},
      send(bytes: Uint8Array, timestamp?: number) {
        const time = timestamp ? performance.timeOrigin + timestamp : undefined;
        sendMessage({ type: 'bytes', deviceId, bytes: [...bytes], time });
      },
    });
  }

  function handleMessage(message: ServerMessage) {
    if (message.type === 'bytes') {
      access.inputs.get(message.deviceId)?.onmidimessage?.({
        data: Uint8Array.from(message.bytes),
        timeStamp: message.time - performance.timeOrigin,
      });
      return;
    }
    for (const ports of [access.inputs, access.outputs]) {
      for (const [deviceId, port] of ports) {
        if (!message.devices.some(device => device.id === deviceId)) {
          port.state = 'disconnected';
          ports.delete(deviceId);
        }
      }
    }
    for (const { id, name } of message.devices) {
      if (!access.inputs.has(id)) {
        addPorts(id, name);
      }
    }
    access.onstatechange?.();
  }

  // The bridge's first message is the device list.
  const requestMIDIAccess = () =>
    new Promise(resolve => {
      socket = new WebSocket(bridgeUrl);
      socket.onmessage = event => {
        handleMessage(JSON.parse(event.data));
        resolve(access);
      };
    });
  Object.assign(navigator, { requestMIDIAccess });
}
