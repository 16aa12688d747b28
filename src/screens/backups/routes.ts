export type BackupsRoutes = {
  Backups: undefined;
};
