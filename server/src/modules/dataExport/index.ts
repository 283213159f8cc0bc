import type { Module } from '../../module.ts';

export const dataExportModule: Module = {};
