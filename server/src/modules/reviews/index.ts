import type { Module } from '../../module.ts';

export const reviewsModule: Module = {};
