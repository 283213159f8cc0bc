import type { Module } from '../../module.ts';

export const withdrawalsModule: Module = {};
