import type { Module } from '../../module.ts';

export const walletModule: Module = {};
