import type { Module } from '../../platform/module';

export const impactModule: Module = {};
