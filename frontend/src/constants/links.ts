export const OFFICIAL_SIMULATOR_URL = 'https://www.mesdroitssociaux.gouv.fr';
