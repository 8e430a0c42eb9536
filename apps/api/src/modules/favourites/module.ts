import type { Module } from '../../platform/module';

export const favouritesModule: Module = {};
