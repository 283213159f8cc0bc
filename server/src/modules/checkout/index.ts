import type { Module } from '../../module.ts';

export const checkoutModule: Module = {};
