import type { Module } from '../../module.ts';

export const favouritesModule: Module = {};
