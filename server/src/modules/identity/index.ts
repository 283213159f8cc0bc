import type { Module } from '../../module.ts';

export const identityModule: Module = {};
