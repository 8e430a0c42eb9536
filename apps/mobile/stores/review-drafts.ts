import type { Badge } from '@food-rescue/core/rules/ratings';
import { accountStore } from './account-store';

export interface ReviewDraft {
  /** 0 until a star is tapped. */
  stars: number;
  tags: Badge[];
  comment: string;
}

const BLANK: ReviewDraft = { stars: 0, tags: [], comment: '' };

const useDrafts = accountStore<Record<string, ReviewDraft | undefined>>('review-drafts', {});

export function useReviewDraft(reservationId: string): ReviewDraft {
  return useDrafts((drafts) => drafts[reservationId] ?? BLANK);
}

export function editReviewDraft(reservationId: string, change: Partial<ReviewDraft>): void {
  useDrafts.setState((drafts) => ({
    [reservationId]: { ...BLANK, ...drafts[reservationId], ...change },
  }));
}

export function dropReviewDraft(reservationId: string): void {
  useDrafts.setState({ [reservationId]: undefined });
}
