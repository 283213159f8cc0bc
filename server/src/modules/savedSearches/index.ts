import type { Module } from '../../module.ts';

export const savedSearchesModule: Module = {};
