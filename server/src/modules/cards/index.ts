import type { Module } from '../../module.ts';

export const cardsModule: Module = {};
