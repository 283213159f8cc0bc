import type { Module } from '../../module.ts';

export const blocksModule: Module = {};
