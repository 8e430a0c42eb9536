import type { Module } from '../../platform/module';
import { placeRoutes } from './routes';

export const placesModule: Module = { routes: placeRoutes };
