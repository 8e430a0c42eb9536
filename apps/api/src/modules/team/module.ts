import type { Module } from '../../platform/module';

export const teamModule: Module = {};
