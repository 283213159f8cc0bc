import type { Module } from '../../module.ts';

export const ordersModule: Module = {};
