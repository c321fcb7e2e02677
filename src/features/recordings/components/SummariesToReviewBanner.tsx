import type { ReactNode } from 'react';

export function SummariesToReviewBanner(): ReactNode {
  return null;
}
