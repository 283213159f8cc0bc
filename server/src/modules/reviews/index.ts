import type { Module } from '../../module.ts';
import { registerReviewRoutes } from './routes.ts';

export const reviewsModule: Module = { routes: [registerReviewRoutes] };
