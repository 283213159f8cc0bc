import type { Module } from '../../module.ts';

export const searchModule: Module = {};
