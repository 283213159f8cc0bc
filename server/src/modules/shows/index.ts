import type { Module } from '../../module.ts';

export const showsModule: Module = {};
