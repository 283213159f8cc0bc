import type { Module } from '../../module.ts';

export const accountDeletionModule: Module = {};
