import { isOnline } from './connection.js';
import { createGeoService } from './geoService.js';
import { loadTowns } from './loadTowns';

export const geoService = createGeoService({ isOnline, loadTowns, now: () => Date.now() });
