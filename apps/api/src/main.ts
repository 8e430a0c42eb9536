#!/usr/bin/env node
import { Command } from 'commander';
import { addOperatorCommands } from './commands/operator';
import { addCommentCommands } from './commands/comments';
import { addMoneyCommands } from './commands/money';
import { addServeCommand } from './commands/serve';
import { StartError } from './platform/start-error';
import { Refusal } from './platform/refusal';

const program = new Command('food-rescue').description(
  'Runs and looks after a Food Rescue server. Settings come from the environment.',
);
addServeCommand(program);
addOperatorCommands(program);
addCommentCommands(program);
addMoneyCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartError || error instanceof Refusal)) throw error;
  program.error(error.message);
}
