import type { Module } from '../../module.ts';

export const chatModule: Module = {};
