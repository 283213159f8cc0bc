import type { Module } from '../../module.ts';
import { registerWalletRoutes } from './routes.ts';

export const walletModule: Module = { routes: [registerWalletRoutes] };
