import type { Module } from '../../platform/module';

export const photosModule: Module = {};
