import type { Module } from '../../platform/module';

export const remindersModule: Module = {};
