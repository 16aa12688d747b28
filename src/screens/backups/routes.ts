import type { BounceRoutes } from '../bounce/routes';

export type BackupsRoutes = BounceRoutes & {
  Backups: undefined;
};
