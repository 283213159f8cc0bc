import type { Module } from '../../module.ts';

export const followsModule: Module = {};
