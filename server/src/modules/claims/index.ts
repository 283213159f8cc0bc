import type { Module } from '../../module.ts';

export const claimsModule: Module = {};
