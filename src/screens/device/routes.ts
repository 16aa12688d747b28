export type DeviceRoutes = {
  Device: undefined;
};
