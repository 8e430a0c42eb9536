import { id } from '@food-rescue/core/contract/fields';
import type { Command } from 'commander';
import { hideComment, reportedComments } from '../modules/reviews/moderation';
import { found } from '../platform/refusal';
import { withContext } from './with-context';

export function addCommentCommands(program: Command): void {
  const comments = program.command('comments').description('look after reported review comments');
  comments
    .command('reported')
    .description('print the reported comments that are still on show')
    .action(() =>
      withContext(async (ctx) => {
        for (const review of await reportedComments(ctx)) {
          process.stdout.write(`${review.id}\t${JSON.stringify(review.comment)}\n`);
        }
      }),
    );
  comments
    .command('hide')
    .description('hide a comment; its stars and tags still count')
    .argument('<id>', 'an id from "comments reported"')
    .action((reviewId: string) =>
      withContext(async (ctx) => {
        await hideComment(ctx, found(id.safeParse(reviewId).data));
        process.stdout.write('The comment is hidden.\n');
      }),
    );
}
