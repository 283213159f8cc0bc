import type { Module } from '../../module.ts';

export const offersModule: Module = {};
