import type { Answers, Scale, ScaleBand, ScaleItem } from './queries';

export function findBand(scale: Scale, bandId: string): ScaleBand | undefined {
  return scale.bands.find(({ id }) => id === bandId);
}

export function isRiskAnswer(item: ScaleItem, value: number | undefined): boolean {
  return item.min_risk_value !== null && value !== undefined && value >= item.min_risk_value;
}

export function hasRiskAnswer(scale: Scale, answers: Answers): boolean {
  return scale.items.some((item) => isRiskAnswer(item, answers[item.id]));
}
