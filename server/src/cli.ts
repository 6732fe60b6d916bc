#!/usr/bin/env node
import { describeFailure } from './commands/failure';
import { createProgram } from './commands/program';

try {
  await createProgram().parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
